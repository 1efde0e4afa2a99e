export const historyScreens = {History: {load: () => import('./HistoryScreen')}};
