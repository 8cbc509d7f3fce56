import { gzipSync } from 'node:zlib';
import { remembered } from '../remembered.js';

const oncePerObject = work => remembered(work, { known: new WeakMap() });

export const COMPRESSION = {
  encodings: ['gzip'],
  threshold: 2048,
  // Up to here, compressing at once is quicker than streaming through the thread pool.
  syncThreshold: 256 * 1024,
  zlib: { gzipSync: oncePerObject(gzipSync) },
  zlibOptions: { level: 3 },
  globalDecompression: false,
};

const bytesOf = oncePerObject(value => Buffer.from(JSON.stringify(value)));

/** A JSON body that is written and compressed once, however many requests it answers. */
export const sharedJson = (reply, value) => {
  reply.type('application/json; charset=utf-8');
  return bytesOf(value);
};
