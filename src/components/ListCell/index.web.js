import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';

function layoutOf(cell) {
  const {offsetWidth: width, offsetHeight: height, parentElement: wrapper} = cell;
  if (getComputedStyle(wrapper).position !== 'sticky') return {x: 0, y: cell.offsetTop, width, height};
  // A pinned heading travels with the view. Its place is above the row that follows it.
  const below = wrapper.nextElementSibling;
  return {x: 0, y: below ? below.offsetTop - height : wrapper.offsetTop, width, height};
}

/**
 * Tells a FlatList where its cell lies. By itself, a browser says nothing when a cell only moves, puts every pinned
 * heading at the top, and gives no size to a screen that lies under another.
 */
export function ListCell({item, onLayout, style, children}) {
  const cell = useRef(null);
  function report() {
    if (cell.current?.offsetHeight > 0) onLayout({nativeEvent: {layout: layoutOf(cell.current)}});
  }
  const reportMove = useEffectEvent(report);
  // Not on mounting: the browser tells of that by itself, once it has painted.
  useEffect(() => () => reportMove(), [item]);
  return (
    <View ref={cell} onLayout={report} style={style}>
      {children}
    </View>
  );
}
