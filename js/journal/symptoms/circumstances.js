import * as z from 'zod';
import {areCompatible, CIRCUMSTANCES} from '../../codes/circumstances';
import {oneOf} from '../fields';
import {problem} from '../problems';

/** The field of a symptom, an update and a check-in. */
export const circumstances = z
  .array(oneOf(CIRCUMSTANCES))
  .refine(areCompatible, problem('symptom.problem.circumstances'))
  .default([]);

export const circumstanceCodes = codes => codes.map(code => `circumstance.${code}`);
export const circumstancesInWords = (codes, {t}) => codes.map(code => t(`codes.circumstance.${code}`)).join(', ');
