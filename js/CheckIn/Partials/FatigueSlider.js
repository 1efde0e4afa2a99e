import {useRef, useState} from 'react';
import {PanResponder, View} from 'react-native';
import {makeStyles, Row, Text, Touch, useTheme, useWording} from '../../controls';
import {countUpTo} from '../../utilities/numbers';

const MAX = 10;
const STOPS = countUpTo(0, MAX);
// A hand that shakes moves a little in every tap. Only a longer way counts as a drag.
const DRAG_FROM = 20;
// Numbers lie alternately above and below the rail, so that each is two steps wide. The whole is twelve steps.
const STEPS_ACROSS = MAX + 2;
const across = steps => `${(steps * 100) / STEPS_ACROSS}%`;

const within = value => Math.min(MAX, Math.max(0, value));

function useDragging(onChange) {
  const track = useRef(null);
  const latest = useRef({});
  latest.current.onChange = onChange;
  const [responder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (event, {dx, dy}) => Math.abs(dx) > DRAG_FROM && Math.abs(dx) > Math.abs(dy),
      onPanResponderGrant: () => track.current.measureInWindow((x, y, width) => (latest.current.frame = {x, width})),
      onPanResponderMove(event, {moveX}) {
        const {frame} = latest.current;
        if (frame) latest.current.onChange(within(Math.round(((moveX - frame.x) / frame.width) * STEPS_ACROSS) - 1));
      },
      onPanResponderTerminationRequest: () => false,
    }),
  );
  return {ref: track, ...responder.panHandlers};
}

function Stop({number, isChosen, ...touch}) {
  const styles = useStyles();
  return (
    <Touch
      role="none"
      accessible={false}
      tabIndex={null}
      style={[styles.stop, number % 2 === 0 ? styles.above : styles.below, {left: across(number)}]}
      {...touch}>
      <View style={[styles.disc, isChosen && styles.chosenDisc]}>
        <Text size="pinned" tone={isChosen ? 'onFill' : 'text'}>
          {number}
        </Text>
      </View>
      <View style={[styles.stem, isChosen && styles.chosenStem]} />
    </Touch>
  );
}

function Reading({value, testID}) {
  const styles = useStyles();
  const {t} = useWording();
  const {boardWidth, scale} = useTheme();
  const fitsBetweenEnds = boardWidth / scale >= 280;
  const reading = (
    <Text bold centered>
      {t('codes.scale.fatigue')}
      {boardWidth / scale >= 150 ? ' ' : '\n'}
      <Text bold={value !== null} tone={value === null ? 'muted' : 'accent'} testID={testID}>
        {value === null ? t('checkIn.scale') : t('common.ofTen', {value})}
      </Text>
    </Text>
  );
  return (
    <>
      {!fitsBetweenEnds && reading}
      <Row style={styles.ends}>
        <Text size="small" tone="muted" style={fitsBetweenEnds && styles.end}>
          {t('checkIn.none')}
        </Text>
        {fitsBetweenEnds && reading}
        <Text size="small" tone="muted" style={[fitsBetweenEnds && styles.end, styles.lastEnd]}>
          {t('checkIn.most')}
        </Text>
      </Row>
    </>
  );
}

/**
 * From 0 to 10, and null until the user chooses: the platform's sliders cannot be empty.
 * Tapping the chosen number again clears it.
 */
export function FatigueSlider({value, onChange, testID}) {
  const styles = useStyles();
  const {t} = useWording();
  const dragging = useDragging(onChange);
  const label = t('codes.scale.fatigue');
  // From empty, the first step lands in the middle.
  const step = by => onChange(value === null ? MAX / 2 : within(value + by));
  const actions = {increment: () => step(1), decrement: () => step(-1), clear: () => onChange(null)};
  const keys = {
    ArrowRight: actions.increment,
    ArrowUp: actions.increment,
    ArrowLeft: actions.decrement,
    ArrowDown: actions.decrement,
    Backspace: actions.clear,
    Delete: actions.clear,
    Home: () => onChange(0),
    End: () => onChange(MAX),
  };

  function actOnKey(event) {
    if (!(event.key in keys)) return;
    event.preventDefault();
    keys[event.key]();
  }

  return (
    <View>
      <Reading value={value} testID={`${testID}.value`} />
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={MAX}
        aria-valuenow={value ?? 0}
        aria-valuetext={value === null ? t('checkIn.notChosen') : t('common.ofTen', {value})}
        accessibilityActions={[
          {name: 'increment'},
          {name: 'decrement'},
          {name: 'clear', label: t('common.clear', {field: label})},
        ]}
        onAccessibilityAction={({nativeEvent}) => actions[nativeEvent.actionName]?.()}
        onKeyDown={actOnKey}
        style={styles.track}
        testID={testID}
        {...dragging}>
        <View style={styles.rail}>
          <View style={[styles.filled, {width: `${(value ?? 0) * MAX}%`}]} />
        </View>
        {STOPS.map(stop => (
          <Stop
            key={stop}
            number={stop}
            isChosen={stop === value}
            onPress={() => onChange(stop === value ? null : stop)}
            testID={`${testID}.${stop}`}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, scale, size, space}) => ({
  // Without `touchAction`, a browser takes a drag to the right for its own back gesture.
  track: {height: 2 * size.touch, marginHorizontal: -space.m, userSelect: 'none', touchAction: 'pan-y'},
  rail: {
    position: 'absolute',
    top: size.touch - 1,
    left: across(1),
    right: across(1),
    height: 2,
    backgroundColor: colors.border,
  },
  filled: {top: -2, height: 6, borderRadius: 3, backgroundColor: colors.outline},
  stop: {position: 'absolute', width: across(2), height: size.touch, alignItems: 'center', justifyContent: 'flex-end'},
  above: {top: 0},
  below: {bottom: 0, flexDirection: 'column-reverse'},
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.touch,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  chosenDisc: {width: 42, height: 42, borderWidth: 3, borderColor: colors.accent, backgroundColor: colors.fill},
  stem: {width: 1, height: 7, backgroundColor: colors.border},
  chosenStem: {width: 4, height: 4, backgroundColor: colors.outline},
  ends: {justifyContent: 'space-between', gap: 0},
  end: {minWidth: 66 * scale},
  lastEnd: {textAlign: 'right'},
}));
