import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {UpToDate, useFeedback, useTheme} from '../controls';
import {TodayScreen} from '../Today/TodayScreen';
import {BottomBar} from './BottomBar';
import {DEFERRED_SCREENS} from './deferredScreens';
import {ScreenBoundary} from './ScreenBoundary';
import {SCREENS} from './screens';

const Stack = createStackNavigator();

// Nothing slides under a finger, and a stray swipe leaves no screen.
const OPTIONS = {headerShown: false, animation: 'none', gestureEnabled: false, cardStyle: {flex: 1}};

function WithBar({state, navigation, children}) {
  const insets = useSafeAreaInsets();
  const showsBar = !SCREENS[state.routes[state.index].name]?.hidesBar;
  const insetsAboveBar = useMemo(() => (showsBar ? {...insets, bottom: 0} : insets), [insets, showsBar]);
  return (
    <View style={styles.fill}>
      <SafeAreaInsetsContext value={insetsAboveBar}>{children}</SafeAreaInsetsContext>
      {showsBar && <BottomBar routes={state.routes} navigation={navigation} />}
    </View>
  );
}

const layout = props => <WithBar {...props} />;
const screenLayout = ({children}) => (
  <ScreenBoundary>
    <UpToDate>{children}</UpToDate>
  </ScreenBoundary>
);

export function Navigator() {
  const {dark, colors} = useTheme();
  const feedback = useFeedback();
  const theme = useMemo(
    () => ({...DefaultTheme, dark, colors: {...DefaultTheme.colors, background: colors.page}}),
    [dark, colors],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}} onStateChange={feedback.leaveScreen}>
      <Stack.Navigator screenOptions={OPTIONS} layout={layout} screenLayout={screenLayout}>
        <Stack.Screen name="Today" component={TodayScreen} />
        {DEFERRED_SCREENS.map(({name, component}) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
