export const FactorBar = () => null;
