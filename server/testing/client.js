import assert from 'node:assert/strict';

export { apiClient, signIn } from '../apiClient.js';

/** Asserts a refusal's status and code, and gives its body. */
export const assertRefused = async (pending, status, code) => {
  const reply = await pending;
  assert.deepEqual(
    [reply.status, reply.body.code],
    [status, code],
    JSON.stringify(reply.body),
  );
  return reply.body;
};
