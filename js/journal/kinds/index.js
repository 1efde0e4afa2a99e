import {appointment} from './appointment';
import {checkIn} from './checkIn';
import {doctor} from './doctor';
import {document} from './document';
import {doseEvent} from './doseEvent';
import {emergencyInfo} from './emergencyInfo';
import {exercise} from './exercise';
import {exerciseSession} from './exerciseSession';
import {fatigueRating} from './fatigueRating';
import {gameResult} from './gameResult';
import {healthSample} from './healthSample';
import {medication} from './medication';
import {medicationPlan} from './medicationPlan';
import {note} from './note';
import {profile} from './profile';
import {result} from './result';
import {symptom} from './symptom';
import {symptomUpdate} from './symptomUpdate';
import {therapyCourse} from './therapyCourse';

/** Every kind of record, parents before their children. README.md beside this file says what a description holds. */
export const KINDS = {
  symptom,
  symptomUpdate,
  checkIn,
  fatigueRating,
  medication,
  medicationPlan,
  doseEvent,
  note,
  therapyCourse,
  doctor,
  appointment,
  result,
  document,
  exercise,
  exerciseSession,
  gameResult,
  healthSample,
  emergencyInfo,
  profile,
};

export const kindsWhere = test => Object.keys(KINDS).filter(kind => test(KINDS[kind], kind));
export const childKindsOf = kind => kindsWhere(({parent}) => parent?.kinds.includes(kind));
