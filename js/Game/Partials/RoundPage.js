import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Board, Icon, IconButton, makeStyles, Row, Screen, Text, useWording} from '../../controls';
import {Large} from './Squares';

// One size, at which no score wraps and pushes the board down.
const STATUS_SIZE = 26;
const MOODS = {right: {icon: 'check-circle', tone: 'accent'}, missed: {icon: 'information-outline', tone: 'advice'}};

const minutesAndSeconds = seconds => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** What the game says about the last move, or else the `prompt` for the next. */
function Commentary({verdict, prompt}) {
  const styles = useStyles();
  const {t} = useWording();
  const text = verdict ? t(`game.says.${verdict.says}`, verdict.values) : prompt;
  const {icon, tone} = MOODS[verdict?.mood] ?? {};
  useEffect(() => void AccessibilityInfo.announceForAccessibility(text), [text, verdict]);
  return (
    <Row style={styles.commentary}>
      {icon && <Icon name={icon} tone={tone} size={28} />}
      <Text bold centered tone={tone} style={styles.shrinking} testID="game.says">
        {text}
      </Text>
    </Row>
  );
}

/** The frame of every game. All that changes in height is pinned under the board, so nothing on the board moves. */
export function RoundPage({round, prompt, question, actions, children}) {
  const styles = useStyles();
  const {t} = useWording();
  const time = minutesAndSeconds(round.secondsLeft);
  const footer = (
    <>
      <Commentary verdict={question ? null : round.state.verdict} prompt={question ?? prompt} />
      {actions}
    </>
  );
  return (
    <Screen title={t(`codes.game.${round.code}`)} footer={footer}>
      <Row>
        <Large fontSize={STATUS_SIZE} style={styles.score} testID="game.score">
          {t('game.points', {count: round.state.score})}
        </Large>
        <Large
          fontSize={STATUS_SIZE}
          bold={false}
          tone="muted"
          role="timer"
          aria-label={t('game.timeLeft', {time})}
          style={styles.time}
          testID="game.time">
          {time}
        </Large>
        <IconButton icon="pause" label={t('game.pause')} onPress={() => round.setPaused(true)} testID="game.pause" />
      </Row>
      <Board>{children}</Board>
    </Screen>
  );
}

const useStyles = makeStyles(({size, space}) => ({
  commentary: {minHeight: size.touch, justifyContent: 'center'},
  shrinking: {flexShrink: 1},
  score: {flex: 1, textAlign: 'left', paddingLeft: space.s},
  time: {fontVariant: ['tabular-nums']},
}));
