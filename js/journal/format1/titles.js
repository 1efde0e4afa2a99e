// Format 1 stored the title that the app filled in, in the language of that day, as if the user had typed it.
const FILLED_IN = {
  result: {checkup: ['Check-up', 'Kontrolle'], mri: ['MRI', 'MRT'], vaccination: ['Vaccination', 'Impfung']},
  appointment: {appointment: ['Appointment', 'Termin']},
};

function upgradeResult(result) {
  const {kind, title, vaccine} = result;
  const filledIn = vaccine.trim() ? [vaccine.trim()] : FILLED_IN.result[kind];
  return kind !== 'lab' && filledIn.includes(title) ? {...result, title: ''} : result;
}

/** Only a document that was attached to something got its title from the app. */
function upgradeDocument(document) {
  const labels = FILLED_IN[document.linkedType] ?? {};
  const namedAfter = Object.keys(labels).find(code => labels[code].includes(document.title));
  return namedAfter ? {...document, title: '', namedAfter} : document;
}

export const upgradeTitles = ({result, document}) => ({
  result: result.map(upgradeResult),
  document: document.map(upgradeDocument),
});
