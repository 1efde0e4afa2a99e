import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {Icon, ListRow, makeStyles, Row, Text, Touch, useTheme, useWording} from '../../controls';
import {dayInWords, intensityInWords, regionsInWords, typeInWords} from '../../journal/symptoms/wording';
import {fold, joinFilled} from '../../utilities/text';
import {RateButtons} from './RateButtons';

// In points, at normal text size.
const ROOM_FOR_BUTTONS_BESIDE = 300;

export const OngoingRow = memo(function OngoingRow({trail, isRated, isDated, circumstances}) {
  const styles = useStyles();
  const wording = useWording();
  const navigation = useNavigation();
  const {boardWidth, scale} = useTheme();
  const isBeside = boardWidth / scale >= ROOM_FOR_BUTTONS_BESIDE;
  const {symptom, last} = trail;
  const name = typeInWords(symptom.type, wording);
  const places = regionsInWords(last.regions, wording);
  const detail = joinFilled([
    intensityInWords(last.intensity, wording, symptom.type),
    fold(places) !== fold(name) && places,
  ]);
  const day = isDated && dayInWords(last.at, last.precision, wording);

  return (
    <ListRow style={isBeside && styles.beside} testID="ongoing.row">
      <Touch
        aria-label={joinFilled([name, detail, isRated ? wording.t('symptom.isRatedToday') : day], ', ')}
        onPress={() => navigation.navigate('SymptomTrail', {id: symptom.id})}
        style={[styles.words, isBeside && styles.grows]}
        testID="ongoing.card">
        <Row style={styles.heading}>
          <Text bold style={styles.name}>
            {name}
          </Text>
          <View style={styles.tick} testID={isRated ? 'ongoing.rated' : undefined}>
            {isRated && <Icon name="check-circle" size={20} />}
          </View>
        </Row>
        <Text size="small" tone="muted">
          {detail}
        </Text>
        {isDated && (
          <Text size="small" tone="muted">
            {day}
          </Text>
        )}
      </Touch>
      <Row wrap={!isBeside} style={isBeside ? styles.buttonsBeside : styles.buttonsUnder}>
        <RateButtons trail={trail} circumstances={circumstances} style={styles.button} testID="ongoing" />
      </Row>
    </ListRow>
  );
});

const useStyles = makeStyles(({space}) => ({
  beside: {flexDirection: 'row'},
  words: {minHeight: 58, justifyContent: 'center', paddingLeft: space.l, paddingRight: space.s, paddingVertical: 3},
  grows: {flex: 1},
  heading: {gap: space.s},
  name: {flexShrink: 1},
  // The tick's room is kept, so that rating a symptom moves nothing.
  tick: {width: 20},
  buttonsBeside: {paddingRight: space.m},
  buttonsUnder: {padding: space.m, paddingTop: space.s},
  button: {paddingHorizontal: space.m},
}));
