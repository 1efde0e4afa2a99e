import {firstYear} from '../journals/firstYear.mjs';
import {twentiethYear} from '../journals/twentiethYear.mjs';
import {sampleDays} from './daily.mjs';
import {createLife} from './life.mjs';
import {sampleSymptoms} from './symptoms.mjs';
import {sampleTraining} from './training.mjs';
import {sampleTreatment} from './treatment.mjs';
import {sampleVisits} from './visits.mjs';

const mixedYear = life => ({
  ...sampleSymptoms(life),
  ...sampleDays(life),
  ...sampleTreatment(life),
  ...sampleVisits(life),
  ...sampleTraining(life),
});

export const SAMPLES = {mixedYear, firstYear, twentiethYear};

/**
 * An invented journal in the export file's format, ending on the day `today`. The same options give the same records.
 * Today's doses before `clock` are taken. A `busy` mixed year has about 4,500 records.
 * `language` is that of the user's texts.
 */
export function sampleJournal({
  name = 'mixedYear',
  seed = 1,
  years = 1,
  today,
  clock = '00:00',
  busy = false,
  language = 'en',
}) {
  const life = createLife({seed, years, today, clock, busy, language});
  return {
    format: 'ms-journal',
    version: 2,
    name: life.say('Sample journal', 'Beispieltagebuch'),
    emergencyInfo: life.record(life.moment(life.length, '12:00'), {
      id: 'emergencyInfo',
      diagnosisText: life.say('Multiple sclerosis', 'Multiple Sklerose'),
      allergies: 'Penicillin',
      contactName: '',
      contactPhone: '',
      showOnLockScreen: false,
    }),
    ...SAMPLES[name](life),
  };
}
