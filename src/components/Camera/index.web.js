/** In a browser pictures come from the file chooser. */
export const camera = {isAvailable: false};
