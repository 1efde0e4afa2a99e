export const CIRCUMSTANCES = ['heat', 'poorSleep', 'stress', 'exertion', 'infection', 'fever', 'noInfection'];

const EXCLUDES = {noInfection: ['infection', 'fever'], infection: ['noInfection'], fever: ['noInfection']};

export const areCompatible = codes => !codes.some(code => EXCLUDES[code]?.some(other => codes.includes(other)));

/** `codes` with or without one more. Choosing it drops those that it contradicts. */
export const withCircumstance = (codes, code, isChosen) =>
  CIRCUMSTANCES.filter(one =>
    one === code ? isChosen : codes.includes(one) && !(isChosen && EXCLUDES[code]?.includes(one)),
  );
