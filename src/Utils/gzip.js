import { Buffer } from 'buffer';
import { Gzip, strToU8 } from 'fflate';

const CHUNK_BYTES = 128 * 1024;

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));

/** Returns text as a gzipped ArrayBuffer. It works in chunks so that the app stays responsive. */
export const gzipText = async text => {
  const bytes = strToU8(text);
  const chunks = [];
  const gzip = new Gzip({ level: 1, mtime: 0 }, chunk => chunks.push(chunk));
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await yieldToEventLoop();
    const end = start + CHUNK_BYTES;
    gzip.push(bytes.subarray(start, end), end >= bytes.length);
  }
  return new Uint8Array(Buffer.concat(chunks)).buffer;
};
