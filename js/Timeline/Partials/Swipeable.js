import {useRef, useState} from 'react';
import {Animated, PanResponder, StyleSheet, View} from 'react-native';
import {Icon, makeStyles} from '../../controls';

const STARTS_AT = 24;
const COUNTS_AT = 72;

/** Calls `onSwipe` when its child has been pulled well to one side. */
export function Swipeable({onSwipe, children}) {
  const styles = useStyles();
  const latest = useRef(onSwipe);
  latest.current = onSwipe;
  const [isPulled, setIsPulled] = useState(false);
  const [{shift, responder}] = useState(() => {
    const value = new Animated.Value(0);
    function letGo() {
      value.setValue(0);
      setIsPulled(false);
    }
    return {
      shift: value,
      responder: PanResponder.create({
        onMoveShouldSetPanResponderCapture: (event, {dx, dy}) => Math.abs(dx) > Math.max(STARTS_AT, 2 * Math.abs(dy)),
        onPanResponderGrant: () => setIsPulled(true),
        onPanResponderMove: (event, {dx}) => value.setValue(dx),
        onPanResponderTerminationRequest: () => false,
        onPanResponderTerminate: letGo,
        onPanResponderRelease(event, {dx}) {
          letGo();
          if (Math.abs(dx) > COUNTS_AT) latest.current();
        },
      }),
    };
  });
  return (
    <View style={styles.frame} {...responder.panHandlers}>
      <Animated.View style={{transform: [{translateX: shift}], zIndex: 1}}>{children}</Animated.View>
      {isPulled && (
        <>
          <View style={[StyleSheet.absoluteFill, styles.behind]}>
            <Icon name="delete-outline" tone="error" size={28} />
            <Icon name="delete-outline" tone="error" size={28} />
          </View>
          {/* A mouse that is let go over the row would also click it. */}
          <View style={[StyleSheet.absoluteFill, styles.shield]} />
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, size, space}) => ({
  frame: {userSelect: 'none', touchAction: 'pan-y'},
  behind: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    borderWidth: size.outline,
    borderColor: colors.error,
  },
  shield: {zIndex: 2},
}));
