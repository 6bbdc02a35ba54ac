/** A handler's answer that is JSON already, and is sent as it stands. */
export class JsonText {
  constructor(text) {
    this.text = text;
  }
}
