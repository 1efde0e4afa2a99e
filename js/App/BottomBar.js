import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TAB_ROLES} from '../../src/components/TabRoles';
import {Icon, makeStyles, openTab, Text, Touch, useWording} from '../controls';

const TABS = [
  {code: 'today', route: 'Today', icon: 'home-outline'},
  {code: 'timeline', route: 'Timeline', icon: 'timeline-text-outline'},
  {code: 'medications', route: 'Medications', icon: 'pill'},
  {code: 'exercises', route: 'Exercises', icon: 'dumbbell'},
  {code: 'more', route: 'More', icon: 'dots-horizontal'},
];

export function BottomBar({routes, navigation}) {
  const styles = useStyles();
  const {t} = useWording();
  const {bottom} = useSafeAreaInsets();
  const current = TABS.find(({route}) => route === routes[1]?.name) ?? TABS[0];
  return (
    <View role="navigation" style={[styles.bar, {paddingBottom: bottom}]}>
      <View role={TAB_ROLES.bar} style={styles.tabs}>
        {TABS.map(({code, route, icon}) => {
          const selected = code === current.code;
          return (
            <Touch
              key={code}

              role={TAB_ROLES.tab}
              aria-selected={selected}
              onPress={() => openTab(navigation, route)}
              style={styles.tab}
              testID={`tab.${code}`}>
              <View style={[styles.mark, selected && styles.selectedMark]}>
                <Icon name={icon} tone={selected ? 'accent' : 'onFill'} />
              </View>
              <Text size="bar" bold={selected} tone="onFill">
                {t(`tab.${code}`)}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, size, space}) => ({
  bar: {backgroundColor: colors.fill},
  tabs: {flexDirection: 'row', width: '100%', maxWidth: size.column, alignSelf: 'center'},
  tab: {flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: space.s},
  mark: {paddingHorizontal: space.l + 2, paddingVertical: 3, borderRadius: 15},
  selectedMark: {backgroundColor: colors.page},
}));
