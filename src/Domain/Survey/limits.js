import { UserError } from '../../Utils/errors';

// The server's limit. It also keeps a row under the 2 MB that Android can read back.
export const MAX_VALUES_BYTES = 1024 * 1024;

export const checkValuesSize = values => {
  const byteCount = new TextEncoder().encode(JSON.stringify(values)).length;
  if (byteCount > MAX_VALUES_BYTES) {
    throw new UserError(
      'A survey can hold at most 1 MB of answers. Remove a sketch or some text',
    );
  }
};
