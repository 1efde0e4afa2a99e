export const reportScreens = {
  DoctorMode: {load: () => import('./DoctorModeScreen'), hidesBar: true},
  ReportBuilder: {load: () => import('./ReportBuilderScreen'), hidesBar: true},
  ReportPreview: {load: () => import('./ReportPreviewScreen'), hidesBar: true},
};
