export const createEraser = () => ({resume: async () => {}});
