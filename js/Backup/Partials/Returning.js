import {Column, Text, useWording} from '../../controls';
import {summaryOf} from '../../journal/entries';
import {KINDS} from '../../journal/kinds';
import {dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';

const MOST_NAMED = 10;
const isMedication = ({kind}) => kind === 'medication';

function nameOf({kind, record, parent}, wording) {
  const {title, text} = record.name ? {title: record.name} : summaryOf(kind, {record, parent, all: [record]}, wording);
  const label = wording.t([`codes.kind.${kind}`, `restore.list.${kind}`]);
  const day = KINDS[kind].timeline && wording.format.day(dayOf(KINDS[kind].when?.(record) ?? record.createdAt));
  return joinFilled([label, day, title && title !== label ? title : text]);
}

/** Names what a restore brings back from deletion: every medication, and the first of the rest. */
export function Returning({entries}) {
  const wording = useWording();
  const {t, format} = wording;
  const medications = entries.filter(isMedication);
  const named = [...medications, ...entries.filter(entry => !isMedication(entry)).slice(0, MOST_NAMED)];
  return (
    <Column testID="restore.returning">
      <Text bold>{t('restore.returning', {count: entries.length})}</Text>
      {named.map(entry => (
        <Text key={`${entry.kind} ${entry.record.id}`} numberOfLines={3}>
          {nameOf(entry, wording)}
        </Text>
      ))}
      {entries.length > named.length && (
        <Text>{t('restore.moreReturning', {number: format.number(entries.length - named.length)})}</Text>
      )}
      {medications.length > 0 && <Text tone="muted">{t('restore.returnsStopped')}</Text>}
    </Column>
  );
}
