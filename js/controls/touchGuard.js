// A hand with a tremor often touches twice. Presses are timed as the finger lifts, so the 400 ms between two
// touches gain the time for which the second is held.
const REPEAT_MS = 400 + 50;
const DELIBERATE_REPEAT_MS = 650 + 50;
const SAME_SPOT = 36;

let last = null;

/**
 * Whether this press only repeats the one before, on the same control or on whatever now lies at the same spot.
 * A `deliberate` control, which nobody presses again without first reading something new, allows for a slower hand.
 */
export function isRepeatedTouch(event, control, isDeliberate) {
  const {pageX: x, pageY: y, timestamp, timeStamp} = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses with no position.
  if (!x && !y) return false;
  // The event's own time, since a busy screen may hand over two touches at once or far apart.
  const time = timestamp ?? timeStamp;
  const isRepeat =
    last !== null &&
    Math.abs(time - last.time) <= (isDeliberate ? DELIBERATE_REPEAT_MS : REPEAT_MS) &&
    (control === last.control || Math.hypot(x - last.x, y - last.y) <= SAME_SPOT);
  last = isRepeat ? {...last, time} : {x, y, time, control};
  return isRepeat;
}
