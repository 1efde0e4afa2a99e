import {memo} from 'react';
import {makeStyles, Text, useTheme, useWording} from '../../controls';
import {addDays} from '../../utilities/days';
import {joinFilled} from '../../utilities/text';

export const DayHeading = memo(function DayHeading({day, ownWords, today}) {
  const styles = useStyles();
  const {t, format} = useWording();
  const {font, width} = useTheme();
  const nearDays = {[today]: t('tab.today'), [addDays(today, -1)]: t('common.yesterday')};
  // It is pinned above the rows, so it keeps to one line.
  const isCrowded = width / font('pinned').fontSize < 21;
  const date = isCrowded ? `${format.weekday(day)} ${format.day(day)}` : format.longDay(day);
  return (
    <Text role="heading" aria-level={2} size="pinned" tone="accent" style={styles.heading} testID="timeline.day">
      {ownWords || joinFilled([nearDays[day], date])}
    </Text>
  );
});

const useStyles = makeStyles(({colors, space}) => ({
  heading: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.board,
  },
}));
