export const CallDoctorButtons = () => null;
