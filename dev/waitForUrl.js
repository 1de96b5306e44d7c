import { setTimeout as sleep } from 'timers/promises';
import axios from 'axios';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 120000;

/** Returns the response of url once its port accepts connections. */
export const waitForUrl = async url => {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response) {
      return response;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not respond within ${TIMEOUT_MS} ms`);
};

/** Resolves once the preview at previewUrl has built its bundle, which can take minutes. */
export const waitForBundle = async previewUrl => {
  const page = await (await waitForUrl(previewUrl)).text();
  const [, bundlePath] = /<script src="(.+?)"/.exec(page);
  await axios.get(previewUrl + bundlePath, {
    proxy: false,
    responseType: 'arraybuffer',
  });
};
