import OpenAI from 'openai';
import {z} from 'zod';
import {promptFor} from './prompts.js';

const MAX_REPLY_TOKENS = 1200;

// The client fills whatever is left unset from OPENAI_* variables, and takes
// extra headers from one regardless. So it is given everything, headers too.
function createClient({AI_BASE_URL, AI_API_KEY}) {
  const headers = {
    'content-type': 'application/json',
    ...(AI_API_KEY && {authorization: `Bearer ${AI_API_KEY}`}),
  };
  return new OpenAI({
    baseURL: AI_BASE_URL,
    apiKey: 'unused',
    adminAPIKey: null,
    organization: null,
    project: null,
    webhookSecret: null,
    logLevel: 'off',
    maxRetries: 0,
    fetch: (url, init) => fetch(url, {...init, headers, redirect: 'error'}),
  });
}

// Failures are logged, so none of them quotes what the model wrote.
function readAdvice(completion, schema) {
  const {finish_reason: ending, message} = completion?.choices?.[0] ?? {};
  if (ending !== 'stop' || !message?.content) {
    throw new Error(`The model gave no complete reply (ending: ${ending}).`);
  }
  let json;
  try {
    json = JSON.parse(message.content);
  } catch {
    throw new Error('The model’s reply is not JSON.');
  }
  const {data, error} = schema.safeParse(json);
  if (error) {
    throw new Error(
      `The model’s reply breaks its schema at "${error.issues[0].path}".`,
    );
  }
  return data;
}

/** The operator's own server, over the OpenAI-compatible chat protocol. */
export function openModel(settings) {
  const client = createClient(settings);
  const calls = new Set();
  let stopped = false;

  async function advise(brief) {
    if (stopped) {
      throw new Error('The server is shutting down.');
    }
    const {messages, schema} = promptFor(brief);
    // The client's own timeout ends at the headers, and a body can stall.
    const call = new AbortController();
    const timer = setTimeout(
      () => call.abort(),
      settings.AI_TIMEOUT_SECONDS * 1000,
    );
    calls.add(call);
    try {
      const completion = await client.chat.completions.create(
        {
          model: settings.AI_MODEL,
          messages,
          max_tokens: MAX_REPLY_TOKENS,
          temperature: 0.3,
          response_format: {
            type: 'json_schema',
            json_schema: {name: 'advice', schema: z.toJSONSchema(schema)},
          },
        },
        {signal: call.signal},
      );
      return readAdvice(completion, schema);
    } finally {
      clearTimeout(timer);
      calls.delete(call);
    }
  }

  return {
    isStandIn: false,
    readsImages: Boolean(settings.AI_VISION),
    advise,
    stop() {
      stopped = true;
      calls.forEach(call => call.abort());
    },
  };
}
