import {useIsFocused, useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Page} from './Page';
import {useIsBehind} from './services';

/** Around each screen of the stack. Coming back into view, it shows nothing sooner than something old. */
export function UpToDate({children}) {
  const isBehind = useIsBehind(useIsFocused());
  return (
    <View collapsable={false} aria-busy={isBehind} style={[styles.fill, isBehind && styles.unseen]}>
      {children}
    </View>
  );
}

/** A page of the stack. All but the bar's own screens (`isTab`) have a back button. */
export function Screen({isTab, ...page}) {
  const navigation = useNavigation();
  return (
    <Page
      isTab={isTab}
      onBack={isTab ? undefined : () => navigation.goBack()}
      showsMessages={useIsFocused()}
      {...page}
    />
  );
}

/** Shows one of the bar's screens. Today stays underneath, so the system's back button leads there. */
export const openTab = (navigation, name) =>
  navigation.dispatch(state => ({
    type: 'RESET',
    payload: {
      routes: [
        state.routes[0],
        ...(name === 'Today' ? [] : [state.routes[1]?.name === name ? state.routes[1] : {name}]),
      ],
    },
  }));

const styles = StyleSheet.create({fill: {flex: 1}, unseen: {opacity: 0, pointerEvents: 'none'}});
