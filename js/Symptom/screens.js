export const symptomScreens = {
  SymptomEditor: {load: () => import('./SymptomEditorScreen'), hidesBar: true, nearToday: true},
  SymptomUpdateEditor: {load: () => import('./SymptomUpdateEditorScreen'), hidesBar: true},
};
