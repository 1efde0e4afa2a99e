export const createPictures = () => ({});
