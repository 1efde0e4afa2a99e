export const createLock = () => ({});
