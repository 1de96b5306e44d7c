const TOKEN_PATTERN = /#\d+;/g;

const FAILURE_KINDS = [
  'edits lost',
  'duplicates',
  'approved surveys altered',
  'records that differ between a phone and the server',
  'server errors',
];

export const findTokens = value =>
  JSON.stringify(value).match(TOKEN_PATTERN) ?? [];

/** Returns the record of what users did. Each edit adds one unique token to a survey or caption. */
export const createLedger = () => {
  let tokenCount = 0;
  const ledger = {
    savedTokens: new Set(),
    // The tokens of what a user deleted or discarded on purpose.
    withdrawnTokens: new Set(),
    approvedIds: new Set(),
    eventCounts: {},
    failures: Object.fromEntries(FAILURE_KINDS.map(kind => [kind, new Set()])),

    createToken: () => {
      tokenCount += 1;
      return `#${tokenCount};`;
    },
    withdrawTokens: value =>
      findTokens(value).forEach(token => ledger.withdrawnTokens.add(token)),
    countEvent: name => {
      ledger.eventCounts[name] = (ledger.eventCounts[name] ?? 0) + 1;
    },
    addFailure: (kind, description) => ledger.failures[kind].add(description),
  };
  return ledger;
};
