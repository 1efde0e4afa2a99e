import {useState} from 'react';
import {Button, Labelled, Sheet, Text, TextBox, useJournal, useServices, useWording} from '../../controls';
import {problem} from '../../journal/problems';
import {CODE_LENGTH, readCode} from '../../services/sync/recoveryCode';

function JoinForm({place, onJoined}) {
  const {t} = useWording();
  const {sync} = useServices();
  const [typed, setTyped] = useState('');
  const [trouble, setTrouble] = useState(null);

  async function join() {
    const code = readCode(typed);
    if (!code) return setTrouble(problem('sync.notACode', {length: CODE_LENGTH}));
    await sync
      .turnOn({place, code})
      .then(onJoined, ({reason = 'failed'}) => setTrouble(problem(`sync.reason.${reason}`)));
  }

  return (
    <>
      <Labelled label={t('sync.code')} hint={t('sync.codeHint')} problem={trouble} testID="sync.codeInput">
        <TextBox
          label={t('sync.code')}
          value={typed}
          onChange={setTyped}
          invalid={Boolean(trouble)}
          autoCapitalize="characters"
          autoCorrect={false}
          multiline
          testID="sync.codeInput"
        />
      </Labelled>
      <Button label={t('sync.join')} onPress={join} testID="sync.join" />
    </>
  );
}

export function SetupSheet({place, onDone, onClose}) {
  const {t} = useWording();
  const {sync} = useServices();
  const [isJoining, setJoining] = useState(false);
  const earlierCode = useJournal(['syncCode'], sync.code);

  async function start() {
    await sync.turnOn({place});
    await onDone({isFirstPhone: true});
  }

  return (
    <Sheet title={t('sync.setupTitle')} onClose={onClose} testID="sync.setup">
      {isJoining ? (
        <JoinForm place={place} onJoined={() => onDone({isFirstPhone: false})} />
      ) : (
        <>
          <Text>{t('sync.setupText')}</Text>
          <Button label={t(earlierCode ? 'sync.again' : 'sync.first')} onPress={start} testID="sync.first" />
          <Button look="secondary" label={t('sync.haveCode')} onPress={() => setJoining(true)} testID="sync.haveCode" />
        </>
      )}
    </Sheet>
  );
}
