export const healthStore = {
  daysOfHistory: 0,
  request: async () => 'needsPhone',
  isAllowed: async () => false,
  read: () => Promise.reject(new Error('A browser has no health store.')),
};
