import { ATTACHMENT_CASES } from './attachmentCases';
import { CONFLICT_CASES } from './conflictCases';
import { DELIVERY_CASES } from './deliveryCases';
import { REJECTION_CASES } from './rejectionCases';
import { RESOLUTION_CASES } from './resolutionCases';

/**
 * [title, runCase] for each rule that the fake server and the real one share. fakeServer.test.js
 * and e2e/syncContract.spec.js call runCase with the result of createContractContext.
 */
export const CONTRACT_CASES = Object.entries({
  ...DELIVERY_CASES,
  ...RESOLUTION_CASES,
  ...ATTACHMENT_CASES,
  ...CONFLICT_CASES,
  ...REJECTION_CASES,
});
