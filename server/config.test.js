import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publicUrlOf, readConfig } from './config.js';

test('TRUST_PROXY is true, false or a list of addresses and ranges', () => {
  assert.deepEqual(
    ['', 'false', 'true', '10.0.0.1, 172.16.0.0/12,::1,loopback'].map(
      TRUST_PROXY => readConfig({ TRUST_PROXY }).trustProxy,
    ),
    [false, false, true, ['10.0.0.1', '172.16.0.0/12', '::1', 'loopback']],
  );
});

// Fastify takes a number of hops and then trusts nobody, without a word.
test('any other TRUST_PROXY stops the start', () => {
  for (const TRUST_PROXY of ['1', 'yes', 'proxy.example.com', '10.0.0.1,'])
    assert.throws(() => readConfig({ TRUST_PROXY }), /TRUST_PROXY/);
});

test('links start with PUBLIC_URL, or else with an address that can be opened', () => {
  assert.deepEqual(
    [
      { PUBLIC_URL: 'https://ops.example.com/' },
      { HOST: '0.0.0.0' },
      { HOST: '::1', PORT: '443', TLS_CERT: 'a', TLS_KEY: 'b' },
    ].map(env => publicUrlOf(readConfig(env))),
    ['https://ops.example.com', 'http://127.0.0.1:8080', 'https://[::1]:443'],
  );
});
