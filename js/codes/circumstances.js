export const CIRCUMSTANCES = ['heat', 'infection', 'poorSleep', 'stress', 'exertion'];
