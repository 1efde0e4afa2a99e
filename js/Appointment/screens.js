export const appointmentScreens = {
  Appointments: {load: () => import('./AppointmentsScreen')},
  AppointmentEditor: {load: () => import('./AppointmentEditorScreen'), hidesBar: true},
};
