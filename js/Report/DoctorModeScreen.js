import {usePreventRemove} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {
  LargerText,
  RangeTiles,
  Screen,
  Text,
  useJournal,
  useServices,
  useTheme,
  useToday,
  useWording,
} from '../controls';
import {composeReport} from '../journal/report/compose';
import {readSummary} from '../journal/report/summary';
import {useLock} from '../Lock/useLock';
import {rangeEnding} from '../utilities/days';
import {joinFilled} from '../utilities/text';
import {SectionBoard} from './Partials/SectionBoard';

const PARTS_SHOWN = ['medications', 'courses', 'symptoms', 'fatigue', 'questions', 'results'];
const LARGER_BY = 1.25;
// Text that the user has made larger than this is large enough.
const LARGE_SCALE = 1.6;

/** Whoever is handed the phone gets no further than this screen while the lock is on. */
function useUnlockToLeave(navigation) {
  const {lock} = useServices();
  usePreventRemove(useLock('isOn'), async ({data}) => {
    if (await lock.unlock()) navigation.dispatch(data.action);
  });
}

export function DoctorModeScreen({navigation}) {
  const wording = useWording();
  const {t} = wording;
  const {scale} = useTheme();
  const [rangeCode, setRangeCode] = useState('3m');
  const range = rangeEnding(rangeCode, useToday());
  const summary = useJournal(['doctorMode', range], journal => readSummary(journal, range, PARTS_SHOWN));
  const report = useMemo(() => summary && composeReport(summary, wording), [summary, wording]);
  useUnlockToLeave(navigation);

  return (
    <Screen
      title={t('more.doctorMode')}
      backLabel={t('doctorMode.leave')}
      showsMessages={false}
      testID="doctorMode.screen">
      <RangeTiles value={rangeCode} onChange={setRangeCode} testID="doctorMode.range" />
      {report && (
        <LargerText by={Math.max(1, Math.min(LARGER_BY, LARGE_SCALE / scale))}>
          <Text bold centered testID="doctorMode.period">
            {joinFilled([report.name, report.period], '\n')}
          </Text>
          {report.sections.map(section => (
            <SectionBoard key={section.code} section={section} isLarge />
          ))}
          <Text size="small" tone="muted" centered>
            {report.notice}
          </Text>
        </LargerText>
      )}
    </Screen>
  );
}
