export const cloudFolder = {};
