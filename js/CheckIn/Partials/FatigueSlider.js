import {useRef, useState} from 'react';
import {PanResponder, View} from 'react-native';
import {Column, IconButton, makeStyles, Row, Text, Touch, useWording} from '../../controls';
import {countUpTo} from '../../utilities/numbers';

const MAX = 10;
const STOPS = countUpTo(0, MAX);
// A hand that shakes moves a little in every tap. Only a longer way counts as a drag.
const DRAG_FROM = 20;
const KEY_STEPS = {ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, Home: -MAX, End: MAX};
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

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
        if (frame) latest.current.onChange(within(Math.floor(((moveX - frame.x) / frame.width) * STOPS.length)));
      },
      onPanResponderTerminationRequest: () => false,
    }),
  );
  return {ref: track, ...responder.panHandlers};
}

/** From 0 to 10, and null until the user chooses: the platform's sliders cannot be empty. */
export function FatigueSlider({value, onChange, testID}) {
  const styles = useStyles();
  const {t} = useWording();
  const dragging = useDragging(onChange);
  // From empty, the first step lands in the middle.
  const step = by => onChange(value === null && Math.abs(by) === 1 ? MAX / 2 : within(value + by));
  const inWords = value === null ? t('checkIn.notChosen') : t('common.ofTen', {value});

  function stepByKey(event) {
    if (!(event.key in KEY_STEPS)) return;
    event.preventDefault();
    step(KEY_STEPS[event.key]);
  }

  return (
    <View>
      <Row>
        <IconButton
          repeatable
          icon="minus"
          label={t('checkIn.less')}
          onPress={() => step(-1)}
          testID={`${testID}.less`}
        />
        <Column grow style={styles.reading}>
          <Text size="button" centered>
            {t('codes.scale.fatigue')}
          </Text>
          <Text
            size="button"
            bold={false}
            centered
            tone={value === null ? 'muted' : 'accent'}
            testID={`${testID}.value`}>
            {value === null ? t('checkIn.scale') : inWords}
          </Text>
        </Column>
        <IconButton
          repeatable
          icon="plus"
          label={t('checkIn.more')}
          onPress={() => step(1)}
          testID={`${testID}.more`}
        />
      </Row>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t('codes.scale.fatigue')}
        aria-valuemin={0}
        aria-valuemax={MAX}
        aria-valuenow={value ?? 0}
        aria-valuetext={inWords}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({nativeEvent}) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
        onKeyDown={stepByKey}
        style={styles.track}
        testID={testID}
        {...dragging}>
        <View style={styles.rail}>
          <View style={[styles.filled, {width: `${(value ?? 0) * MAX}%`}]} />
        </View>
        {STOPS.map(stop => (
          <Touch
            key={stop}
            role="none"
            accessible={false}
            tabIndex={null}
            onPress={() => onChange(stop)}
            style={styles.stop}
            testID={`${testID}.${stop}`}>
            <View style={styles.markRoom}>
              <View style={[styles.mark, stop === value && styles.thumb]} />
            </View>
            <Text size="bar" bold tone={stop === value ? 'accent' : 'text'} style={styles.number}>
              {stop}
            </Text>
          </Touch>
        ))}
      </View>
      <Row style={styles.ends}>
        <Text size="small" tone="muted">
          {t('checkIn.none')}
        </Text>
        <Text size="small" tone="muted" style={styles.lastEnd}>
          {t('checkIn.most')}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({colors, scale, size, space}) => ({
  reading: {gap: 0},
  // Without `touchAction`, a browser takes a drag to the right for its own back gesture.
  track: {
    flexDirection: 'row',
    marginTop: space.s,
    marginHorizontal: -space.m,
    userSelect: 'none',
    touchAction: 'pan-y',
  },
  rail: {
    position: 'absolute',
    top: 15,
    left: '4.5%',
    right: '4.5%',
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  filled: {height: 6, borderRadius: 3, backgroundColor: colors.outline},
  stop: {flex: 1, minHeight: size.control, alignItems: 'center'},
  markRoom: {height: 36, justifyContent: 'center'},
  mark: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: size.outline,
    borderColor: colors.muted,
    backgroundColor: colors.tile,
  },
  thumb: {
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.fill,
  },
  // Eleven numbers share one line, so they can grow only a little. The reading above grows in full.
  number: {fontSize: 17 * Math.min(scale, 1.15), lineHeight: 22},
  ends: {justifyContent: 'space-between', alignItems: 'flex-start'},
  lastEnd: {flexShrink: 1, textAlign: 'right'},
}));
