export const AdherenceBoard = () => null;
