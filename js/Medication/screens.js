export const medicationScreens = {};
