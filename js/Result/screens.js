export const resultScreens = {};
