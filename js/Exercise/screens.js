export const exerciseScreens = {};
