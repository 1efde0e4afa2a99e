import {usePreventRemove} from '@react-navigation/native';
import {useMemo} from 'react';
import {View} from 'react-native';
import {LargerText, Screen, Text, useJournal, useServices, useTheme, useWording} from '../controls';
import {composeReport} from '../journal/report/compose';
import {PARTS, readSummary} from '../journal/report/summary';
import {useLock} from '../Lock/useLock';
import {joinFilled} from '../utilities/text';
import {PeriodTiles, usePeriod} from './Partials/PeriodTiles';
import {SectionBoard} from './Partials/SectionBoard';

const PARTS_SHOWN = PARTS.filter(part => part !== 'mood' && part !== 'notes');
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

function Summary({range}) {
  const wording = useWording();
  const {scale} = useTheme();
  const summary = useJournal(['doctorMode', range], journal => readSummary(journal, range, PARTS_SHOWN));
  const report = useMemo(() => summary && composeReport(summary, wording), [summary, wording]);
  if (!report) return null;

  const [overview, ...others] = report.sections;
  return (
    <LargerText by={Math.max(1, Math.min(LARGER_BY, LARGE_SCALE / scale))}>
      <Text size="small" centered testID="doctorMode.period">
        <Text bold>{report.period}</Text>
        {report.name || report.person ? `\n${joinFilled([report.name, report.person])}` : null}
      </Text>
      <View testID="doctorMode.overview">
        <SectionBoard section={overview} />
      </View>
      {others.map(section => (
        <SectionBoard key={section.code} section={section} />
      ))}
      <Text size="small" tone="muted" centered>
        {report.notice}
      </Text>
    </LargerText>
  );
}

export function DoctorModeScreen({navigation}) {
  const {t} = useWording();
  const period = usePeriod();
  useUnlockToLeave(navigation);

  return (
    <Screen
      title={t('more.doctorMode')}
      backLabel={t('doctorMode.leave')}
      showsMessages={false}
      testID="doctorMode.screen">
      {period && (
        <>
          <PeriodTiles period={period} testID="doctorMode.range" />
          <Summary range={period.range} />
        </>
      )}
    </Screen>
  );
}
