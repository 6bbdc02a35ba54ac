import OpenAI from 'openai';
import {z} from 'zod';
import {passesEyeTest} from './eyeTest.js';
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

// With a length on a string, vLLM's grammar allows no newline or quotation mark
// in it. Lengths are still checked on receipt.
const grammarOf = schema =>
  z.toJSONSchema(schema, {
    override({jsonSchema}) {
      delete jsonSchema.minLength;
    },
  });

// Thinking would use up the reply's tokens. Ollama reads the first, older
// llama.cpp only the second, and vLLM both.
const NO_THINKING = {
  reasoning_effort: 'none',
  chat_template_kwargs: {enable_thinking: false},
};

/** The operator's own server, over the OpenAI-compatible chat protocol. */
export function openModel(settings, log) {
  const client = createClient(settings);
  const calls = new Set();
  let stopped = false;
  let eyeTest;

  async function complete({messages, schema}) {
    if (stopped) {
      throw new Error('The server is shutting down.');
    }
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
          ...NO_THINKING,
          response_format: {
            type: 'json_schema',
            json_schema: {name: 'advice', schema: grammarOf(schema)},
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

  // A verdict stands until restart, or a blind model would pass by guessing.
  async function readsImages() {
    if (!settings.AI_VISION) {
      return false;
    }
    eyeTest ??= passesEyeTest(complete).then(
      passed => {
        if (!passed) {
          log.warn(
            'AI_VISION is set, but the model misread a test picture, so it gets no X-rays',
          );
        }
        return passed;
      },
      error => {
        eyeTest = undefined;
        throw error;
      },
    );
    return eyeTest;
  }

  return {
    isStandIn: false,
    readsImages,
    advise: async brief => complete(promptFor(brief)),
    stop() {
      stopped = true;
      calls.forEach(call => call.abort());
    },
  };
}
