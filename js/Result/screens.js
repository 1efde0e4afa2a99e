export const resultScreens = {
  Results: {load: () => import('./ResultsScreen')},
  ResultEditor: {load: () => import('./ResultEditorScreen'), hidesBar: true},
};
