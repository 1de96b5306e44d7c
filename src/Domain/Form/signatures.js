/** Returns values without signatures, unless changedPath is itself one: a signature covers what was signed. */
export const clearSignatures = (fields, values, changedPath) => {
  const signatureKeys = fields
    .filter(field => field.isSignature)
    .map(field => field.key);
  const signedKeys = signatureKeys.filter(key => values[key]);
  if (signedKeys.length === 0 || signatureKeys.includes(changedPath[0])) {
    return values;
  }
  return {
    ...values,
    ...Object.fromEntries(signedKeys.map(key => [key, null])),
  };
};
