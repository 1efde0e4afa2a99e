export const createHealth = () => ({});
