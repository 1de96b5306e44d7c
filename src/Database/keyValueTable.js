import { replaceRows } from './sql';

/** Returns the JSON value stored under key on this phone, or null. */
export const readValue = async (executor, key) => {
  const [row] = await executor.execute(
    'SELECT value FROM keyValue WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
};

export const writeValue = (transaction, key, value) =>
  replaceRows(
    transaction,
    'keyValue',
    ['key', 'value'],
    [[key, JSON.stringify(value)]],
  );
