export const symptomScreens = {};
