import {Button, Sheet, Text, useWording} from '../../controls';
import {groupsOf} from '../../services/sync/recoveryCode';
import {chunked} from '../../utilities/lists';

export function CodeSheet({code, onClose}) {
  const {t} = useWording();
  const groups = groupsOf(code);
  // Spaced, so that a screen reader spells the code and does not read it as words.
  const spelled = groups.map(group => [...group].join(' ')).join(', ');
  const lines = chunked(groups, 2).map(pair => pair.join(' '));
  return (
    <Sheet title={t('sync.code')} onClose={onClose} testID="sync.codeSheet">
      <Text selectable role="img" aria-label={spelled} size="heading" bold centered testID="sync.code">
        {lines.join('\n')}
      </Text>
      <Text>{t('sync.keepCode')}</Text>
      <Button label={t('sync.codeKept')} onPress={onClose} testID="sync.codeKept" />
    </Sheet>
  );
}
