import {sampleDays} from './daily.mjs';
import {createLife} from './life.mjs';
import {sampleSymptoms} from './symptoms.mjs';
import {sampleTraining} from './training.mjs';
import {sampleTreatment} from './treatment.mjs';
import {sampleVisits} from './visits.mjs';

/**
 * An invented journal in the export file's format, ending on the day `today`. The same options give the same records.
 * Today's doses before `clock` are taken. A `busy` year has about 4,500 records. `language` is that of the user's texts.
 */
export function sampleJournal({seed = 1, years = 1, today, clock = '00:00', busy = false, language = 'en'}) {
  const life = createLife({seed, years, today, clock, busy, language});
  return {
    format: 'ms-journal',
    version: 1,
    name: life.say('Sample journal', 'Beispieltagebuch'),
    emergencyInfo: life.record(life.moment(life.length, '12:00'), {
      id: 'emergencyInfo',
      diagnosisText: life.say('Multiple sclerosis', 'Multiple Sklerose'),
      allergies: 'Penicillin',
      contactName: '',
      contactPhone: '',
      showOnLockScreen: false,
    }),
    ...sampleSymptoms(life),
    ...sampleDays(life),
    ...sampleTreatment(life),
    ...sampleVisits(life),
    ...sampleTraining(life),
  };
}
