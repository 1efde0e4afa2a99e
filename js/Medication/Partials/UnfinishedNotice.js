import {useNavigation} from '@react-navigation/native';
import {Banner, Button, useJournal, useWording} from '../../controls';
import {draftKey} from '../../journal/drafts';

/** The arguments of `navigate` for an editor of this medication that was left with a draft, if there is one. */
async function readUnfinished(journal, {id}) {
  const editors = [
    [draftKey('medication', id), 'MedicationDetails', {id}],
    ...['change', 'resume', 'pause', 'stop'].map(action => [
      draftKey('medicationPlan', `${action}.${id}`),
      'PlanChange',
      {medicationId: id, action},
    ]),
  ];
  const drafts = await Promise.all(editors.map(([key]) => journal.getLocal(key)));
  return editors.find((_, index) => drafts[index])?.slice(1) ?? null;
}

export function UnfinishedNotice({medication}) {
  const navigation = useNavigation();
  const {t} = useWording();
  const editor = useJournal(['unfinished', medication.id], journal => readUnfinished(journal, medication));
  return (
    editor && (
      <Banner text={t('medication.unfinished')}>
        <Button
          compact
          look="secondary"
          label={t('medication.continue')}
          onPress={() => navigation.navigate(...editor)}
          testID="medication.continue"
        />
      </Banner>
    )
  );
}
