export const doctorScreens = {
  Doctors: {load: () => import('./DoctorsScreen')},
  DoctorEditor: {load: () => import('./DoctorEditorScreen'), hidesBar: true},
};
