import {StyleSheet} from 'react-native';
import {Board, Card, Row, useToday, useWording} from '../../controls';
import {isUntold} from '../../journal/symptoms/marks';
import {lastRatingInWords, regionsInWords, spanInWords} from '../../journal/symptoms/wording';
import {capitalized, joinFilled} from '../../utilities/text';
import {BodyThumbnail} from '../BodyFigure';
import {DoctorAdvice, MarkLine} from '../DoctorAdvice';
import {useNoteDoctorTold} from './quickSaving';
import {RateButtons} from './RateButtons';

/** A symptom as it last was, and for an ongoing one the way to say how it is now. */
export function StateBoard({trail}) {
  const wording = useWording();
  const today = useToday();
  const noteTold = useNoteDoctorTold();
  const {symptom, last, latestMark, isOngoing} = trail;
  return (
    <Board title={wording.t(isOngoing ? 'symptom.howNow' : 'symptom.ended')}>
      <Card
        icon="pulse"
        picture={last.regions.length > 0 ? <BodyThumbnail regions={last.regions} height={120} /> : null}
        title={capitalized(spanInWords(symptom, wording, today))}
        detail={joinFilled(
          [capitalized(regionsInWords(last.regions, wording)), lastRatingInWords(trail, wording, today)],
          '\n',
        )}
        extra={latestMark?.toldDoctorOn && <MarkLine observation={latestMark} />}
        testID="trail.state">
        {isOngoing && (
          <Row wrap>
            <RateButtons trail={trail} style={styles.button} testID="trail" />
          </Row>
        )}
      </Card>
      {isUntold(latestMark) && <DoctorAdvice onTold={() => noteTold([symptom])} />}
    </Board>
  );
}

const styles = StyleSheet.create({button: {minHeight: 56}});
