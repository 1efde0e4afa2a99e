import {useState} from 'react';
import {Button, ChoiceTiles, Column, RecordCard, Sheet, Text, useJournal, useWording} from '../../controls';
import {useRecordCards} from '../../controls/useRecordList';
import {LINKED_KINDS} from '../../journal/kinds/document';
import {withParents} from '../../journal/entries';

function Candidates({kind, onChoose}) {
  const {t} = useWording();
  const {count, cards} = useRecordCards(kind, {newestFirst: true}, ({id}) => onChoose({kind, id}));
  return <Column>{count === 0 ? <Text tone="muted">{t('document.nothingToLink')}</Text> : cards}</Column>;
}

function LinkSheet({onChoose, onClose}) {
  const {t} = useWording();
  const [kind, setKind] = useState('result');
  const options = LINKED_KINDS.map(value => ({value, label: t(`more.${value}s`)}));
  return (
    <Sheet tall title={t('document.linkTitle')} onClose={onClose}>
      <ChoiceTiles
        label={t('document.linkTitle')}
        options={options}
        value={kind}
        onChange={setKind}
        tileWidth={130}
        testID="link.kind"
      />
      <Candidates key={kind} kind={kind} onChoose={onChoose} />
    </Sheet>
  );
}

/** `value` is `{kind, id}` of an appointment or result, or null. */
export function LinkInput({value, onChange, testID}) {
  const {t} = useWording();
  const [isChoosing, setChoosing] = useState(false);
  const [linked] =
    useJournal(['link', value], async journal => {
      if (!value) return [];
      const entries = await withParents(journal, value.kind, await journal.getMany(value.kind, [value.id]));
      return entries.map(entry => ({kind: value.kind, ...entry}));
    }) ?? [];
  function choose(link) {
    setChoosing(false);
    onChange(link);
  }
  return (
    <>
      {linked ? (
        <RecordCard dated {...linked} onPress={() => setChoosing(true)} testID={testID}>
          <Button
            compact
            look="secondary"
            label={t('document.removeLink')}
            onPress={() => onChange(null)}
            testID={`${testID}.remove`}
          />
        </RecordCard>
      ) : (
        <Button
          look="secondary"
          icon="link-variant"
          label={t('document.chooseLink')}
          onPress={() => setChoosing(true)}
          testID={testID}
        />
      )}
      {isChoosing && <LinkSheet onChoose={choose} onClose={() => setChoosing(false)} />}
    </>
  );
}
