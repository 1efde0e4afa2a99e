export const gameScreens = {};
