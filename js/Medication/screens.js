export const medicationScreens = {
  Medications: {load: () => import('./MedicationsScreen'), nearToday: true},
  MedicationEditor: {load: () => import('./MedicationEditorScreen'), hidesBar: true},
  Medication: {load: () => import('./MedicationScreen')},
  MedicationDetails: {load: () => import('./MedicationDetailsScreen'), hidesBar: true},
  PlanChange: {load: () => import('./PlanChangeScreen'), hidesBar: true},
  PlanCorrection: {load: () => import('./PlanCorrectionScreen'), hidesBar: true},
  MoveDose: {load: () => import('./MoveDoseScreen'), hidesBar: true},
  DoseEditor: {load: () => import('./DoseEditorScreen'), hidesBar: true},
  CourseEditor: {load: () => import('./CourseEditorScreen'), hidesBar: true},
  DoseHistory: {load: () => import('./DoseHistoryScreen')},
  QuickDose: {load: () => import('./QuickDoseScreen')},
  ExtraDoseEditor: {load: () => import('./ExtraDoseEditorScreen'), hidesBar: true},
};
