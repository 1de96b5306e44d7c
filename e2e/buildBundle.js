import { waitForBundle } from '../dev/waitForUrl';
import { PREVIEW_URL } from './environment';

/** Builds the bundle before the first test, so that the build counts toward no test's timeout. */
export default () => waitForBundle(PREVIEW_URL);
