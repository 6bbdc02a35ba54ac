import {sendJson} from './sendJson.js';

/** A handler's answer that is JSON already, and is sent as it stands. */
export class JsonText {
  constructor(text) {
    this.text = text;
  }

  send(response) {
    return sendJson(response, this.text);
  }
}

function toText(value) {
  if (value instanceof JsonText) {
    return value.text;
  }
  return Array.isArray(value)
    ? `[${value.map(toText)}]`
    : JSON.stringify(value ?? null);
}

/** An object as JSON. Its fields may be `JsonText`, or lists of it, which spares parsing them only to write them again. */
export const jsonObject = fields =>
  new JsonText(
    `{${Object.entries(fields).map(([name, value]) => `"${name}":${toText(value)}`)}}`,
  );
