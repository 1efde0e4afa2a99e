import {sum} from '../../utilities/numbers';

/** Count, lowest, highest and average of some values, or null for none. The average is in tenths, halves rounded up. */
export const statisticsOf = values =>
  values.length === 0
    ? null
    : {
        count: values.length,
        min: Math.min(...values),
        max: Math.max(...values),
        average: Math.round((sum(values) * 10) / values.length) / 10,
      };
