export const medicationScreens = {
  Medications: {load: () => import('./MedicationsScreen'), nearToday: true},
  MedicationEditor: {load: () => import('./MedicationEditorScreen'), hidesBar: true},
  CourseEditor: {load: () => import('./CourseEditorScreen'), hidesBar: true},
  DoseHistory: {load: () => import('./DoseHistoryScreen')},
  QuickDose: {load: () => import('./QuickDoseScreen')},
  ExtraDoseEditor: {load: () => import('./ExtraDoseEditorScreen'), hidesBar: true},
};
