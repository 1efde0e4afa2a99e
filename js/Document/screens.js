export const documentScreens = {
  Documents: {load: () => import('./DocumentsScreen')},
  DocumentEditor: {load: () => import('./DocumentEditorScreen'), hidesBar: true},
};
