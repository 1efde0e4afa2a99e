import {MEDICATION_FORMS} from '../../codes/medicationForms';
import {listedOrOwn} from './listedOrOwn';

/** The fields of a medication itself, by name. */
export const detailFields = t => ({
  name: {name: 'name', label: t('medication.name'), autoCorrect: false},
  substance: {name: 'substance', label: t('medication.substance'), autoCorrect: false},
  form: {name: 'form', type: listedOrOwn('medicationForm', MEDICATION_FORMS, t), label: t('medication.form')},
  startDate: {name: 'startDate', type: 'day', label: t('medication.startDate')},
  endDate: {name: 'endDate', type: 'day', label: t('medication.endDate'), clearable: true},
  remindersOn: {name: 'remindersOn', type: 'toggle', label: t('medication.remindersOn')},
});
