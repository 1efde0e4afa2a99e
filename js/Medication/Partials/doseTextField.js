/** The keyboard must not "correct" a dose, or turn 'mg' into 'Mg'. */
export const doseTextField = t => ({
  name: 'doseText',
  label: t('medication.doseText'),
  hint: t('medication.doseHint'),
  autoCorrect: false,
  autoCapitalize: 'none',
});
