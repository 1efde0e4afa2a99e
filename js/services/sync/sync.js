export const createSync = () => ({});
