export const checkInScreens = {
  CheckIns: {load: () => import('./CheckInsScreen')},
  CheckInEditor: {load: () => import('./CheckInEditorScreen'), hidesBar: true},
  FatigueRatingEditor: {load: () => import('./FatigueRatingEditorScreen'), hidesBar: true},
};
