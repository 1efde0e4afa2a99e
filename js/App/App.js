import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, View} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {KeyboardProvider} from '../../src/components/Keyboard';
import {
  FeedbackProvider,
  makeStyles,
  OverlayHost,
  PresenceProvider,
  QuestionProvider,
  ServicesProvider,
  Text,
  ThemeProvider,
  useSettings,
  useTheme,
  useWording,
} from '../controls';
import {deferred, useLoadedWhenQuiet} from '../controls/deferred';
import {LockGate} from '../Lock/LockGate';
import {LockScreen} from '../Lock/LockScreen';
import {Navigator} from './Navigator';
import {usePresence} from './usePresence';
import {useStart} from './useStart';

const FirstLaunch = deferred(() => import('./FirstLaunch'), 'FirstLaunch');
const RecoveryScreen = deferred(() => import('../Backup/RecoveryScreen'), 'RecoveryScreen');
const ErasingScreen = deferred(() => import('../Backup/ErasingScreen'), 'ErasingScreen');
const MigrationScreen = deferred(() => import('../Backup/MigrationScreen'), 'MigrationScreen');
const LockedCard = deferred(() => import('./LockedCard'), 'LockedCard');

/** `banner` is a line of text above every screen, by which the demo marks itself. `preload` follows the first screen. */
export const App = props => (
  <PresenceProvider>
    <Started {...props} />
  </PresenceProvider>
);

function Started({services, ...frame}) {
  const start = useStart(services);
  if (!start.settled) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ThemeProvider>
          <ServicesProvider services={services}>
            <FeedbackProvider>
              <Frame {...frame}>
                {!start.error && <Presence />}
                <LockGate lockScreen={<Locked isStarted={!start.error} />}>
                  <Overlays>
                    {start.error ? (
                      <RecoveryScreen error={start.error} onRetry={start.retry} />
                    ) : (
                      <Journal migrated={start.migrated} />
                    )}
                  </Overlays>
                </LockGate>
              </Frame>
            </FeedbackProvider>
          </ServicesProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

function Frame({banner, preload, children}) {
  useLoadedWhenQuiet(preload);
  const styles = useStyles();
  const {dark} = useTheme();
  return (
    <View lang={useWording().language} style={styles.frame}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {banner && (
        <Text role="banner" size="bar" bold centered tone="onFill" style={styles.banner}>
          {banner}
        </Text>
      )}
      {children}
    </View>
  );
}

const Overlays = ({children}) => (
  <OverlayHost>
    <QuestionProvider>{children}</QuestionProvider>
  </OverlayHost>
);

// Outside the lock: reminders are topped up on every opening, unlocked or not.
function Presence() {
  usePresence();
  return null;
}

function Locked({isStarted}) {
  const {erasing} = useSettings();
  return (
    <LockScreen>
      <ErrorBoundary fallback={null}>{isStarted && !erasing && <LockedCard />}</ErrorBoundary>
    </LockScreen>
  );
}

function Journal({migrated}) {
  const {erasing, welcomed} = useSettings();
  if (erasing) return <ErasingScreen />;
  if (migrated < 1) return <MigrationScreen progress={migrated} />;
  return welcomed ? <Navigator /> : <FirstLaunch />;
}

const useStyles = makeStyles(({colors}) => ({
  frame: {flex: 1, backgroundColor: colors.page},
  banner: {backgroundColor: colors.addFill},
}));
