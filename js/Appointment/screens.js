export const appointmentScreens = {};
