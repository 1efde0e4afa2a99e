import {useFormikContext} from 'formik';
import {useState} from 'react';
import {Button, ChoiceTiles, Column, Labelled, Text, useJournal, useWording} from '../../controls';
import {labSeriesKey, readEarlierLabs} from '../../journal/observations/labs';
import {joinFilled} from '../../utilities/text';

const AT_FIRST = 4;

/**
 * Tiles that fill in an earlier name with its unit and range. Those that have a value on the chosen day are left
 * out, so the next line of a sheet is always the first tile.
 */
export function EarlierLabs({onChosen}) {
  const {t} = useWording();
  const {values, setValues} = useFormikContext();
  const [showsAll, setShowsAll] = useState(false);
  const earlier = useJournal(['earlierLabs'], readEarlierLabs) ?? [];
  const entered = earlier.flatMap(({dates}) => dates).filter(date => date === values.date).length;
  const open = earlier.filter(({dates}) => !dates.includes(values.date));
  const shown = showsAll ? open : open.slice(0, AT_FIRST);

  function choose(index) {
    const {title, unit, referenceRange} = shown[index];
    setValues({...values, title, unit, referenceRange});
    onChosen();
  }

  return (
    <>
      {entered > 0 && (
        <Text tone="muted" testID="result.entered">
          {t('result.entered', {count: entered})}
        </Text>
      )}
      {shown.length > 0 && (
        <Labelled label={t('result.earlier')}>
          <Column>
            <ChoiceTiles
              label={t('result.earlier')}
              options={shown.map(({title, unit, referenceRange}, index) => ({
                value: index,
                label: title,
                caption: joinFilled([unit, referenceRange]),
              }))}
              value={shown.findIndex(({key}) => key === labSeriesKey(values))}
              onChange={choose}
              tileWidth={130}
              testID="result.earlier"
            />
            {shown.length < open.length && (
              <Button
                compact
                look="secondary"
                label={t('result.allEarlier', {count: open.length})}
                onPress={() => setShowsAll(true)}
                testID="result.earlier.all"
              />
            )}
          </Column>
        </Labelled>
      )}
    </>
  );
}
