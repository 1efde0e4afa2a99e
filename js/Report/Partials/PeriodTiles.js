import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  ChoiceTiles,
  Column,
  RangeTiles,
  Row,
  Sheet,
  Tile,
  useJournal,
  useTheme,
  useToday,
  useWording,
} from '../../controls';
import {readLastVisit, readPastVisits} from '../../journal/report/lastVisit';
import {rangeEnding} from '../../utilities/days';
import {dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';

const VISITS_AT_A_TIME = 8;

const dayOfVisit = ({record}) => dayOf(record.startsAt);

/**
 * The period of doctor mode or a report, at first the time since the last visit. Undefined until that is known.
 * `choose` takes a `{visit}`, the `{code}` of a usual range, or any `{range}`.
 */
export function usePeriod() {
  const today = useToday();
  const [chosen, choose] = useState(null);
  const visits = useJournal(['lastVisit', today], journal =>
    Promise.all([readLastVisit(journal, today), readPastVisits(journal, today, 2)]),
  );
  if (!visits) return undefined;
  const [lastVisit, newest] = visits;
  const {visit, code, range} = chosen ?? (lastVisit ? {visit: lastVisit} : {code: '3m'});
  return {
    range: range ?? (visit ? {from: dayOfVisit(visit), to: today} : rangeEnding(code, today)),
    visit,
    code,
    choose,
    lastVisit,
    hasOtherVisits: newest.length > (lastVisit ? 1 : 0),
  };
}

function VisitSheet({visit, onChoose, onClose}) {
  const {t, format} = useWording();
  const today = useToday();
  const [shown, setShown] = useState(VISITS_AT_A_TIME);
  const visits = useJournal(['pastVisits', today, shown], journal => readPastVisits(journal, today, shown + 1));
  if (!visits) return null;
  const options = visits.slice(0, shown).map(one => ({
    value: one.record.id,
    label: format.day(dayOfVisit(one)),
    caption: joinFilled([one.parent?.name, one.record.type]),
  }));
  return (
    <Sheet title={t('report.period.which')} onClose={onClose}>
      <ChoiceTiles
        label={t('report.period.which')}
        columns={1}
        options={options}
        value={visit?.record.id}
        onChange={id => onChoose(visits.find(({record}) => record.id === id))}
        testID="period.visit"
      />
      {visits.length > shown && (
        <Button look="secondary" label={t('common.showEarlier')} onPress={() => setShown(shown + VISITS_AT_A_TIME)} />
      )}
    </Sheet>
  );
}

export function PeriodTiles({period: {visit, code, choose, lastVisit, hasOtherVisits}, testID}) {
  const {t, format} = useWording();
  const {scale} = useTheme();
  const [isChoosing, setChoosing] = useState(false);
  const offered = visit ?? lastVisit;
  function chooseVisit(other) {
    choose({visit: other});
    setChoosing(false);
  }
  return (
    <Column>
      {(offered || hasOtherVisits) && (
        <Row wrap style={styles.visits}>
          {offered && (
            <View role="radiogroup" aria-label={t('range.label')} style={[styles.since, {flexBasis: 200 * scale}]}>
              <Tile
                label={t(
                  offered.record.id === lastVisit?.record.id ? 'report.period.sinceLast' : 'report.period.sinceThis',
                )}
                caption={joinFilled([format.day(dayOfVisit(offered)), offered.parent?.name ?? offered.record.type])}
                selected={Boolean(visit)}
                onPress={() => chooseVisit(offered)}
                testID={`${testID}.sinceVisit`}
              />
            </View>
          )}
          {hasOtherVisits && (
            <View style={[styles.other, {flexBasis: 80 * scale}]}>
              <Tile
                label={t(offered ? 'report.period.another' : 'report.period.sinceAny')}
                onPress={() => setChoosing(true)}
                testID={`${testID}.otherVisit`}
              />
            </View>
          )}
        </Row>
      )}
      <RangeTiles value={code} onChange={other => choose({code: other})} testID={testID} />
      {isChoosing && <VisitSheet visit={visit} onChoose={chooseVisit} onClose={() => setChoosing(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  visits: {alignItems: 'stretch'},
  since: {flexGrow: 1, flexShrink: 1},
  other: {flexGrow: 1},
});
