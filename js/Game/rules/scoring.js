// A verdict is what a game says about the last move: `{mood, says, values}`, where `says` is a key under `game.says`.

export const right = (state, points, says = 'right', values) => ({
  ...state,
  score: state.score + points,
  verdict: {mood: 'right', says, values},
});

export const missed = (state, says, values) => ({...state, verdict: {mood: 'missed', says, values}});

/** Where there are only a few things to tap, a miss costs a point, or tapping blindly would pay. */
export const guessed = (state, isRight, says, values) =>
  isRight ? right(state, 1) : missed({...state, score: Math.max(0, state.score - 1)}, says, values);
