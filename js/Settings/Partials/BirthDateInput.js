import {useState} from 'react';
import {DayInput, Labelled, useFeedback, useJournal, useServices, useWording} from '../../controls';
import {day, futureProblem} from '../../journal/fields';
import {PROFILE_ID} from '../../journal/kinds/profile';

const problemOf = typed =>
  typed ? (day.safeParse(typed).error?.issues[0].message ?? futureProblem(typed)) : undefined;

/** Saved as soon as it is a date in the past, or empty. */
export function BirthDateInput() {
  const {t} = useWording();
  const {journal} = useServices();
  const feedback = useFeedback();
  const stored = useJournal(['profile'], reader => reader.get('profile', PROFILE_ID));
  const [typed, setTyped] = useState(null);
  const problem = problemOf(typed);

  function change(value) {
    setTyped(value);
    if (problemOf(value)) return;
    journal.save('profile', {birthDate: value || null}).catch(() => feedback.fail(t('common.notSaved')));
  }

  return (
    <Labelled
      label={t('settings.birthDate')}
      hint={t('settings.nameHint')}
      problem={problem}
      testID="settings.birthDate">
      <DayInput
        clearable
        label={t('settings.birthDate')}
        value={typed ?? stored?.birthDate ?? ''}
        onChange={change}
        invalid={Boolean(problem)}
        testID="settings.birthDate"
      />
    </Labelled>
  );
}
