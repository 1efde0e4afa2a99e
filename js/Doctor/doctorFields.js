export const doctorFields = t => [
  {name: 'name', label: t('doctor.name'), autoCapitalize: 'words'},
  {name: 'specialty', label: t('doctor.specialty')},
  {name: 'practice', label: t('doctor.practice')},
  {name: 'phone', label: t('doctor.phone'), inputMode: 'tel'},
];
