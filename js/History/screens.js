export const historyScreens = {
  History: {load: () => import('./HistoryScreen')},
  RegionHistory: {load: () => import('./RegionHistoryScreen')},
};
