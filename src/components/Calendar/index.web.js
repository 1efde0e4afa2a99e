export const calendar = {
  request: async () => 'needsPhone',
  isAllowed: async () => false,
  addEvent: () => Promise.reject(new Error('A browser has no calendar.')),
};
