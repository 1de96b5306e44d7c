import { promisify } from 'util';
import zlib from 'zlib';
import axios from 'axios';
import { createGzipAdapter } from './gzipAdapter';

// One output chunk holds a whole push, so zlib's thread never waits for the main thread.
const CHUNK_BYTES = 1024 * 1024;

const httpAdapter = axios.getAdapter('http');

/** The HTTP adapter of a simulated phone that calls a real server. */
export const nodeHttpAdapter = createGzipAdapter(
  config => httpAdapter({ ...config, proxy: false }),
  text => promisify(zlib.gzip)(text, { chunkSize: CHUNK_BYTES }),
);
