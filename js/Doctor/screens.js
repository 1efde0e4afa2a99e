export const doctorScreens = {};
