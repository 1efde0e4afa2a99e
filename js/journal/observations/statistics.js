import {sum} from '../../utilities/numbers';

/** Count, lowest, highest and average of some values, or null for none. The average is in tenths, halves rounded up. */
export const statisticsOf = values =>
  values.length === 0
    ? null
    : {
        count: values.length,
        min: Math.min(...values),
        max: Math.max(...values),
        // A sum of thirds can fall a hair short of the half that it is.
        average: Math.round((sum(values) * 10) / values.length + 1e-9) / 10,
      };
