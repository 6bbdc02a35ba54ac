import assert from 'node:assert/strict';
import {setTimeout} from 'node:timers/promises';

/** Asserts that a `request` was refused in the documented shape, and returns the error. */
export async function assertRefused(
  pending,
  status,
  {field, code, message} = {},
) {
  const {status: actual, body} = await pending;
  assert.equal(
    actual,
    status,
    `expected ${status}, got ${actual}: ${JSON.stringify(body).slice(0, 300)}`,
  );
  assert.equal(typeof body.error.code, 'string');
  assert.match(body.error.message, message ?? /\w/);
  assert.equal(body.error.field, field ?? body.error.field);
  assert.equal(body.error.code, code ?? body.error.code);
  return body.error;
}

/** Repeats `check` until it stops throwing, for work that follows the answer. */
export async function eventually(check, attempts = 400) {
  try {
    return await check();
  } catch (error) {
    if (attempts === 1) {
      throw error;
    }
    await setTimeout(50);
    return eventually(check, attempts - 1);
  }
}
