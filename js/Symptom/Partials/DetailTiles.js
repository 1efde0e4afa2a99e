import {View} from 'react-native';
import {DETAILS, sideAndPart} from '../../codes/regions';
import {
  Icon,
  Labelled,
  LargerText,
  makeStyles,
  Text,
  Tile,
  TileGrid,
  Touch,
  useTheme,
  useWording,
} from '../../controls';
import {capitalized} from '../../utilities/text';

function useDetails({region, regions, onToggle}) {
  const {t} = useWording();
  const details = DETAILS[region].map(code => ({
    code,
    name: capitalized(t(`body.part.${sideAndPart(code)[1]}`)),
    isChosen: regions.includes(code),
    touch: {
      role: 'checkbox',
      'aria-label': capitalized(t(`codes.region.${code}`)),
      onPress: () => onToggle(code),
      testID: `symptom.region.${code}`,
    },
  }));
  return {details, question: t('symptom.whereExactly', {place: capitalized(t(`codes.region.${region}`))})};
}

/** The parts of a hand, a foot or a side of the face, as tiles under the figure. */
export function DetailTiles(props) {
  const {details, question} = useDetails(props);
  return (
    <Labelled label={question}>
      <TileGrid role="group" aria-label={question} tileWidth={76} columns={Math.min(3, details.length)}>
        {details.map(({code, name, isChosen, touch}) => (
          <Tile key={code} size="small" label={name} selected={isChosen} {...touch} />
        ))}
      </TileGrid>
    </Labelled>
  );
}

/** The same as one small card, which fits the free space beside the figure's legs. */
export function DetailCard({style, ...props}) {
  const styles = useStyles();
  const {scale} = useTheme();
  const {details, question} = useDetails(props);
  return (
    <View role="group" aria-label={question} style={[styles.card, style]}>
      {details.map(({code, name, isChosen, touch}) => (
        <Touch
          key={code}
          aria-checked={isChosen}
          style={[styles.cell, details.length > 3 && styles.half, isChosen && styles.chosen]}
          {...touch}>
          <LargerText by={Math.min(1, 1 / scale)}>
            <Text size="small" tone={isChosen ? 'onFill' : 'onQuiet'} centered style={styles.name}>
              {name}
            </Text>
          </LargerText>
          {isChosen && <Icon name="check-bold" size={10} tone="onFill" style={styles.tick} />}
        </Touch>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, size}) => ({
  card: {flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden', borderRadius: radius.card},
  cell: {
    width: '100%',
    height: size.touch,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.board,
    backgroundColor: colors.quiet,
  },
  half: {width: '50%'},
  chosen: {backgroundColor: colors.fill},
  name: {letterSpacing: -0.3, lineHeight: 16, marginTop: 4},
  tick: {position: 'absolute', top: 0, right: 2},
}));
