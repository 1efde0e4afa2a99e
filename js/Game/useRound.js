import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useIsInFront} from '../controls';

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
    // A stray touch on Back only pauses the round.
    const unsubscribe = navigation.addListener('beforeRemove', event => {
      event.preventDefault();
      setPaused(true);
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isRunning, rules, navigation]);

  const playing = move => choice =>
    setRound(before => (before.secondsLeft > 0 ? {...before, state: move(before.state, choice)} : before));
  const play = Object.fromEntries(Object.entries(rules.moves).map(([name, move]) => [name, playing(move)]));
  return {...round, play, isPaused, setPaused};
}
