import {useState} from 'react';
import {ChoiceTiles, Column, IconButton, Row, Text, useToday, useWording} from '../../controls';
import {earlierDay} from '../../utilities/days';
import {countUpTo} from '../../utilities/numbers';

const EARLIEST_YEAR = 1930;

const yearOf = day => Number(day.slice(0, 4));
const firstOf = (year, month) => `${year}-${String(month).padStart(2, '0')}-01`;

/** Steps from a year to others, `step` years apart. */
function YearPager({year, step, onChange}) {
  const {t} = useWording();
  const thisYear = yearOf(useToday());
  const button = (name, icon, to) => (
    <IconButton
      icon={icon}
      label={t(`symptom.${name}Years`)}
      disabled={to < EARLIEST_YEAR || to > thisYear}
      onPress={() => onChange(to)}
      testID={`symptom.start.${name}Years`}
    />
  );
  return (
    <Row>
      {button('earlier', 'chevron-left', year - step)}
      <Column grow>
        <Text size="button" centered aria-live="polite">
          {step > 1 ? `${year}–${year + step - 1}` : year}
        </Text>
      </Column>
      {button('later', 'chevron-right', year + step)}
    </Row>
  );
}

/** `day` is any day of the chosen year. */
export function YearTiles({day, onChange}) {
  const {t} = useWording();
  const thisYear = yearOf(useToday());
  const [decade, setDecade] = useState(Math.floor(yearOf(day) / 10) * 10);
  return (
    <>
      <YearPager year={decade} step={10} onChange={setDecade} />
      <ChoiceTiles
        label={t('symptom.start.year')}
        options={countUpTo(decade, decade + 9).map(year => ({
          value: year,
          label: String(year),
          disabled: year > thisYear,
        }))}
        value={yearOf(day)}
        onChange={year => onChange(firstOf(year, 1))}
        tileWidth={50}
        columns={5}
        testID="symptom.start.year"
      />
    </>
  );
}

/** `day` is any day of the chosen month. */
export function MonthTiles({day, onChange}) {
  const {t, format} = useWording();
  const today = useToday();
  const [year, month] = [yearOf(day), Number(day.slice(5, 7))];
  const optionOf = value => {
    const first = firstOf(year, value);
    return {value, label: format.month(first), 'aria-label': format.monthWithYear(first), disabled: first > today};
  };
  return (
    <>
      <YearPager year={year} step={1} onChange={to => onChange(earlierDay(firstOf(to, month), today))} />
      <ChoiceTiles
        label={t('symptom.start.month')}
        options={countUpTo(1, 12).map(optionOf)}
        value={month}
        onChange={chosen => onChange(firstOf(year, chosen))}
        tileWidth={50}
        columns={4}
        testID="symptom.start.month"
      />
    </>
  );
}
