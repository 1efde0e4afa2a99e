import * as z from 'zod/mini';
import {areCompatible, CIRCUMSTANCES} from '../../codes/circumstances';
import {listOf, oneOf} from '../fields';
import {problem} from '../problems';

/** The field of a symptom, an update and a check-in. */
export const circumstances = listOf(
  oneOf(CIRCUMSTANCES),
  z.refine(areCompatible, problem('symptom.problem.circumstances')),
);

export const circumstanceCodes = codes => codes.map(code => `circumstance.${code}`);
export const circumstancesInWords = (codes, {t}) => codes.map(code => t(`codes.circumstance.${code}`)).join(', ');
