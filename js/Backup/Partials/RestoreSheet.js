import {useEffect, useEffectEvent, useState} from 'react';
import {Banner, Button, Column, Row, Sheet, Text, useServices, useWording} from '../../controls';
import {ProgressBar} from '../../controls/ProgressBar';
import {useProgress} from '../../controls/useProgress';
import {countRecords, Refusal} from '../../journal/exchange/format';
import {joinFilled} from '../../utilities/text';
import {refusalInWords} from './refusalInWords';
import {Returning} from './Returning';

function Holdings({contents, names}) {
  const {t, format} = useWording();
  const counts = Object.entries(contents.records).map(([kind, records]) => [kind, records.length]);
  const rows = [...counts, ['pictures', names.length]].filter(([, count]) => count > 0);
  return (
    <Column testID="restore.holds">
      {rows.map(([list, count]) => (
        <Row key={list} accessible>
          <Column grow>
            <Text>{t(`restore.list.${list}`)}</Text>
          </Column>
          <Text bold>{format.number(count)}</Text>
        </Row>
      ))}
    </Column>
  );
}

function Question({say, checked, onConfirm, onCancel}) {
  const {t, format} = useWording();
  const count = countRecords(checked.contents);
  return (
    <>
      <Text bold>{say('holds', {count, number: format.number(count)})}</Text>
      <Text>{t('restore.how')}</Text>
      {checked.returning.length > 0 && <Returning entries={checked.returning} />}
      {checked.missingPictures > 0 && (
        <Banner
          tone="advice"
          text={say('missingPictures', {count: checked.missingPictures})}
          testID="restore.missing"
        />
      )}
      {checked.unknownLists.length > 0 && (
        <Banner
          tone="advice"
          text={t('restore.unknownLists', {names: checked.unknownLists.join(', ')})}
          testID="restore.unknown"
        />
      )}
      <Button label={t('restore.confirm')} onPress={onConfirm} testID="restore.confirm" />
      <Button look="secondary" label={t('common.cancel')} onPress={onCancel} testID="restore.cancel" />
      <Text bold>{say('inFile')}</Text>
      <Holdings {...checked} />
    </>
  );
}

function outcomeInWords({added, changed, orphans, stopsSync}, {t, format}) {
  const counted = (key, count) => count > 0 && t(`restore.${key}`, {count, number: format.number(count)});
  const news = joinFilled([counted('added', added), counted('changed', changed)], ' ') || t('restore.nothingNew');
  return joinFilled([t('restore.done'), news, counted('orphans', orphans), stopsSync && t('safety.syncLost')], ' ');
}

/**
 * Runs `check(onProgress)`, asks, and runs `write(checked, onProgress)`. `onClose` is told whether the journal was written
 * to. The texts under `subject` replace those that speak of a file.
 */
export function RestoreSheet({subject = 'restore', check, write, replacesJournal, onClose}) {
  const wording = useWording();
  const {t} = wording;
  const say = (key, values) => t([`${subject}.${key}`, `restore.${key}`], values);
  const {backup} = useServices();
  const [progress, setProgress] = useProgress();
  const [{stage, checked, outcome, error}, setStep] = useState({stage: 'checking'});
  const fail = (cause, key) =>
    setStep({stage: 'failed', error: cause instanceof Refusal ? refusalInWords(cause, wording) : say(key)});

  async function read() {
    const result = await check(setProgress);
    return {...result, returning: replacesJournal ? [] : await backup.returning(result)};
  }
  const begin = useEffectEvent(() =>
    read().then(
      result => setStep({stage: 'asking', checked: result}),
      cause => fail(cause, 'unreadable'),
    ),
  );
  useEffect(() => void begin(), []);

  async function restore() {
    setProgress(0);
    setStep({stage: 'writing'});
    try {
      setStep({stage: 'done', outcome: await write(checked, setProgress)});
    } catch (cause) {
      fail(cause, 'notWritten');
    }
  }

  // Writing cannot be called off, and closing would hide how it ends.
  const close = () => stage !== 'writing' && onClose(stage === 'done');
  return (
    <Sheet title={say('title')} onClose={close} testID="restore.sheet">
      {['checking', 'writing'].includes(stage) && (
        <ProgressBar label={say(stage)} value={progress} testID="restore.progress" />
      )}
      {stage === 'asking' && <Question say={say} checked={checked} onConfirm={restore} onCancel={close} />}
      {stage === 'failed' && (
        <>
          <Banner tone="error" text={error} testID="restore.error" />
          <Text>{t('common.entriesAreSafe')}</Text>
        </>
      )}
      {stage === 'done' && (
        <Text role="alert" testID="restore.done">
          {outcomeInWords(outcome, wording)}
        </Text>
      )}
      {['failed', 'done'].includes(stage) && (
        <Button label={t('common.close')} onPress={close} testID="restore.close" />
      )}
    </Sheet>
  );
}
