import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useIsInFront} from '../controls';

const REPEATED_BACK_MS = 1500;

const isOver = ({secondsLeft, state}) => secondsLeft === 0 && !state.doubted?.length;

/** One round of a game: its state, its moves as `play`, and a clock that runs only while it is being played. */
export function useRound(rules, {seed, words}) {
  const navigation = useNavigation();
  const [round, setRound] = useState(() => ({state: rules.start(seed, words), secondsLeft: rules.seconds}));
  const [isPaused, setPaused] = useState(false);
  const isInFront = useIsInFront();
  const isFocused = useIsFocused();
  if (!(isInFront && isFocused) && !isPaused) setPaused(true);
  const isRunning = !isPaused && round.secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const tick = ({state, secondsLeft}) =>
      secondsLeft > 1 ? {state, secondsLeft: secondsLeft - 1} : {state: rules.finish?.(state) ?? state, secondsLeft: 0};
    const timer = setInterval(() => setRound(tick), 1000);
    return () => clearInterval(timer);
  }, [isRunning, rules]);

  // A stray touch on Back only pauses the round, however often the hand repeats it.
  const lastBackAt = useRef(0);
  const onBack = useEffectEvent(event => {
    const isRepeat = Math.abs(Date.now() - lastBackAt.current) < REPEATED_BACK_MS;
    lastBackAt.current = Date.now();
    if (isOver(round) || (isPaused && !isRepeat)) return;
    event.preventDefault();
    setPaused(true);
  });
  useEffect(() => navigation.addListener('beforeRemove', event => onBack(event)), [navigation]);

  function leave() {
    lastBackAt.current = 0;
    navigation.goBack();
  }

  const playing = move => choice =>
    setRound(before => (isOver(before) ? before : {...before, state: move(before.state, choice)}));
  const play = Object.fromEntries(Object.entries(rules.moves).map(([name, move]) => [name, playing(move)]));
  return {...round, play, leave, isOver: isOver(round), isPaused, setPaused};
}
