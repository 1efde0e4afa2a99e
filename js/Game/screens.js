export const gameScreens = {
  Games: {load: () => import('./GamesScreen')},
  Game: {load: () => import('./GameScreen'), hidesBar: true},
  GameScores: {load: () => import('./GameScoresScreen')},
};
