export const infoScreens = {
  Info: {load: () => import('./InfoScreen')},
  Article: {load: () => import('./ArticleScreen')},
  Emergency: {load: () => import('./EmergencyScreen')},
  EmergencyEditor: {load: () => import('./EmergencyEditorScreen'), hidesBar: true},
};
