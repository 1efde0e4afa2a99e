export const EXERCISE_ICONS = {physio: 'human-handsup', occupational: 'hand-back-right-outline', strength: 'dumbbell'};

export const EXERCISE_CATEGORIES = Object.keys(EXERCISE_ICONS);

export const canBeDaily = category => category === 'physio' || category === 'occupational';
