import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {marksOn, VIEWS} from '../../codes/figure';
import {inBodyOrder} from '../../codes/regions';
import {Board, Button, Card, ChoiceTiles, List, makeStyles, Row, Text, useTheme, useWording} from '../../controls';
import {affectedDaysByRegion} from '../../journal/symptoms/affectedDays';
import {BodyMap, SideLabels} from '../../Symptom/BodyMap';
import {dayCount} from '../../utilities/days';
import {capitalized} from '../../utilities/text';

const LISTED_AT_FIRST = 3;

/** Four steps that depend on the range alone, so that a shade means the same whatever was logged. */
function stepsFor(days) {
  const tops = [...[0.05, 0.2, 0.5].map(share => Math.ceil(days * share)), days];
  return tops.map((top, index) => ({first: (tops[index - 1] ?? 0) + 1, last: top}));
}

function Legend({steps}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useWording();
  return (
    <Row wrap style={styles.legend} testID="history.legend">
      <Text size="small" bold>
        {t('history.days')}
      </Text>
      {steps.map(({first, last}, index) => (
        <Row key={first} style={styles.step}>
          <View style={[styles.swatch, {backgroundColor: colors.shades[index]}]} />
          <Text size="small">{`${first}–${last}`}</Text>
        </Row>
      ))}
    </Row>
  );
}

export function AffectedMapBoard({trails, range}) {
  const {t} = useWording();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const [view, setView] = useState('front');
  const [listsAll, setListsAll] = useState(false);
  const days = affectedDaysByRegion(trails, range);
  const regions = inBodyOrder(Object.keys(days)).sort((one, other) => days[other] - days[one]);
  if (regions.length === 0) return null;

  const steps = stepsFor(dayCount(range));
  const fills = Object.fromEntries(
    regions.map(code => [code, colors.shades[steps.findIndex(({last}) => days[code] <= last)]]),
  );
  const nameOf = code => capitalized(t(`codes.region.${code}`));
  const daysOf = code => t('history.daysOf', {affected: days[code] ?? 0, days: dayCount(range)});
  const open = region => navigation.navigate('RegionHistory', {region, range});

  return (
    <Board title={t('history.where')}>
      <ChoiceTiles
        label={t('body.view')}
        options={VIEWS.map(value => ({value, label: t(`body.${value}`)}))}
        value={view}
        onChange={setView}
        tileWidth={56}
        testID="history.view"
      />
      <SideLabels view={view} />
      <BodyMap
        view={view}
        fills={fills}
        onPress={code => open([code, ...marksOn(code), 'wholeBody'].find(one => days[one]) ?? code)}
        controlOf={code => ({'aria-label': `${nameOf(code)}: ${daysOf(code)}`, testID: `history.region.${code}`})}
      />
      <Legend steps={steps} />
      <List>
        {regions.slice(0, listsAll ? undefined : LISTED_AT_FIRST).map(code => (
          <Card
            key={code}
            title={nameOf(code)}
            detail={daysOf(code)}
            onPress={() => open(code)}
            testID="history.regionRow"
          />
        ))}
      </List>
      {!listsAll && regions.length > LISTED_AT_FIRST && (
        <Button
          compact
          look="secondary"
          label={t('history.allPlaces', {count: regions.length})}
          onPress={() => setListsAll(true)}
          testID="history.allRegions"
        />
      )}
    </Board>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  legend: {justifyContent: 'center'},
  step: {gap: space.s},
  swatch: {width: 18, height: 18, borderRadius: 4, borderWidth: 1, borderColor: colors.accent},
}));
