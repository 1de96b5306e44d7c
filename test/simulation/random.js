const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Returns a Park-Miller generator. seed is a positive integer. */
export const createRandom = seed => {
  let state = seed % MODULUS || 1;
  const drawFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const drawInteger = limit => Math.floor(drawFraction() * limit);
  return {
    drawInteger,
    drawBoolean: probability => drawFraction() < probability,
    pickItem: items => items[drawInteger(items.length)],
  };
};
