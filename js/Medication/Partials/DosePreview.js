// What Save would do. `propose(values)` gives what `readPreview` takes, with no `after` while the form makes no plan.
import {useFormikContext} from 'formik';
import {Banner, Board, List, ListRow, makeStyles, Text, useJournal, useMinute, useWording} from '../../controls';
import {planAt} from '../../journal/doses/plans';
import {readPreview} from '../../journal/doses/preview';
import {isAsNeeded} from '../../journal/doses/scheduleTypes';
import {latest, presentSlot} from '../../journal/doses/slots';
import {slotInWords} from '../../journal/doses/wording';
import {joinFilled} from '../../utilities/text';
import {withUnitsAttached} from '../../utilities/units';

function usePreview(propose) {
  const proposal = propose(useFormikContext().values);
  const {before, after, from, corrected, startDate, starts} = proposal;
  const changed = after?.plans.filter(plan => !before.plans.includes(plan));
  const key = after && [after.endDate, from, changed.map(({createdAt, updatedAt, ...plan}) => plan)];
  const preview = useJournal(
    ['dosePreview', before.plans.map(({id, updatedAt}) => id + updatedAt), key, useMinute()],
    async journal => (after ? readPreview(journal, proposal) : null),
  );
  const plan = after && planAt(after, latest([presentSlot(), from]));
  return after && preview && {...preview, corrected, startDate, starts, isAsNeeded: plan?.active && isAsNeeded(plan)};
}

export function warningsInWords({close, appearing, going, corrected, startDate}, wording) {
  const {t} = wording;
  const [first, second] = close?.map(slot => slotInWords(slot, wording)) ?? [];
  const counts = Object.entries({appearing, going, corrected}).filter(([, count]) => count > 0);
  return joinFilled(
    [
      close && t('preview.close', {first, second}),
      ...counts.map(([name, count]) => t(`preview.${name}`, {count})),
      startDate && t('preview.startDate', {day: wording.format.day(startDate)}),
    ],
    ' ',
  );
}

export function nextInWords({next: [next], isAsNeeded: hasNoTimes}, wording) {
  if (!next) return wording.t(hasNoTimes ? 'preview.asNeeded' : 'preview.none');
  return wording.t('medication.nextDose', {when: slotInWords(next.slot, wording)});
}

/** One line to pin above Save, where it cannot be overlooked. */
export function PreviewLine({propose}) {
  const wording = useWording();
  const preview = usePreview(propose);
  if (!preview) return null;
  const warnings = warningsInWords(preview, wording);
  const isAhead = preview.last?.slot > presentSlot() && preview.last.status === 'due';
  const when = isAhead && slotInWords((preview.next[0] ?? preview.last).slot, wording);
  const plain = isAhead
    ? wording.t(preview.next[0] ? 'preview.firstAfter' : 'medication.lastDose', {when})
    : nextInWords(preview, wording);
  return (
    <Text size="pinned" tone={warnings ? 'advice' : 'text'} centered aria-live="polite" testID="medication.summary">
      {warnings ||
        joinFilled(
          [['now', 'tomorrow'].includes(preview.starts) && wording.t(`plan.starts.${preview.starts}`), plain],
          '. ',
        )}
    </Text>
  );
}

function PreviewRow({label, dose, testID}) {
  const styles = useStyles();
  const wording = useWording();
  const {slot, doseText, status} = dose;
  return (
    <ListRow style={styles.row} testID={testID}>
      {label ? (
        <Text size="small" tone="muted" style={styles.label}>
          {joinFilled([label, status !== 'due' && wording.t(`dose.outcome.${status}`)])}
        </Text>
      ) : null}
      <Text style={styles.part}>{slotInWords(slot, wording)}</Text>
      <Text bold style={styles.part}>
        {withUnitsAttached(doseText)}
      </Text>
    </ListRow>
  );
}

/** The last dose and the next three. `remedy(close)` may give a button for two that fall close together. */
export function PreviewBoard({propose, remedy}) {
  const styles = useStyles();
  const wording = useWording();
  const {t} = wording;
  const preview = usePreview(propose);
  const warnings = preview && warningsInWords(preview, wording);
  return (
    <Board title={t('preview.title')} testID="preview">
      {preview ? (
        <List>
          {preview.last && <PreviewRow label={t('preview.last')} dose={preview.last} testID="preview.last" />}
          {preview.next.map((dose, index) => (
            <PreviewRow
              key={dose.slot}
              label={index === 0 && t(preview.last ? 'preview.then' : 'preview.next')}
              dose={dose}
              testID="preview.next"
            />
          ))}
          {preview.next.length < 3 && (
            <ListRow style={styles.row}>
              <Text tone="muted" style={styles.part}>
                {nextInWords({...preview, next: []}, wording)}
              </Text>
            </ListRow>
          )}
        </List>
      ) : (
        <Text tone="muted" centered>
          {t('preview.incomplete')}
        </Text>
      )}
      {warnings ? (
        <Banner tone="advice" text={warnings} testID="preview.warning">
          {preview.close && remedy?.(preview.close)}
        </Banner>
      ) : null}
    </Board>
  );
}

const useStyles = makeStyles(({space}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  label: {width: '100%'},
  part: {flexShrink: 1},
}));
