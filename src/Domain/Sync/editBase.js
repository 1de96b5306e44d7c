/**
 * Returns { baseUpdatedAt, receipt } of the server version that an edit started from. record is
 * the version that the user edited, and stored is its row now, if it has one.
 *
 * If a pull replaced the row after record was read, the base must not be the pulled version. The
 * server then keeps that version as a conflict instead of losing it.
 */
export const getEditBase = (stored, record) => {
  if (!stored) {
    return { baseUpdatedAt: null, receipt: null };
  }
  if (stored.syncState === 'synced' && record.updatedAt) {
    if (record.updatedAt !== stored.updatedAt) {
      return { baseUpdatedAt: record.updatedAt, receipt: null };
    }
    // Two phones with slow clocks give their edits the same updatedAt.
    if (record.syncState === 'local' && stored.isPulled) {
      return { baseUpdatedAt: record.baseUpdatedAt, receipt: null };
    }
  }
  return { baseUpdatedAt: stored.baseUpdatedAt, receipt: stored.receipt };
};
