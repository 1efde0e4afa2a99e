import {createContext, useContext, useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

const CoverContext = createContext(null);

/** Puts `children` out of reach of touch, keyboard and screen reader while `covered`. */
export const Coverable = ({covered, children}) => (
  <View collapsable={false} aria-hidden={covered} inert={covered} style={[styles.fill, covered && styles.covered]}>
    {children}
  </View>
);

/** Sheets and menus open inside this, and not in a window of their own, so that the lock can cover them. */
export function OverlayHost({children}) {
  const [covers, setCovers] = useState(0);
  return (
    <CoverContext value={setCovers}>
      <Portal.Host>
        <Coverable covered={covers > 0}>{children}</Coverable>
      </Portal.Host>
    </CoverContext>
  );
}

/** For a component that lies over the screen for as long as it is mounted. */
export function useCoversScreen() {
  const setCovers = useContext(CoverContext);
  useLayoutEffect(() => {
    setCovers(count => count + 1);
    return () => setCovers(count => count - 1);
  }, [setCovers]);
}

const styles = StyleSheet.create({fill: {flex: 1}, covered: {pointerEvents: 'none'}});
