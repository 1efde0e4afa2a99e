import {render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {FeedbackProvider, OverlayHost, ServicesProvider, Sheet, Text, ThemeProvider} from '../../controls';
import {startServices} from '../support';

const INSETS = {top: 47, bottom: 34, left: 0, right: 0};

test('a sheet from a screen above the bar stays clear of the home bar and the status bar', async () => {
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <ThemeProvider>
        <ServicesProvider services={await startServices()}>
          <FeedbackProvider>
            <OverlayHost>
              <SafeAreaInsetsContext value={{...INSETS, bottom: 0}}>
                <Sheet title="Long" testID="long" />
              </SafeAreaInsetsContext>
            </OverlayHost>
          </FeedbackProvider>
        </ServicesProvider>
      </ThemeProvider>
    </SafeAreaInsetsContext>,
  );
  const maxHeight = Dimensions.get('window').height - 47 - 64;
  expect(await screen.findByTestId('long')).toHaveStyle({paddingBottom: 34, maxHeight});
});

test('Android is told to hyphenate only a text that has soft hyphens', async () => {
  await render(
    <ThemeProvider>
      <Text testID="marked">3 {'Schluck\u00adbeschwerden'}</Text>
      <Text testID="plain">Swallowing {3}</Text>
    </ThemeProvider>,
  );
  expect(screen.getByTestId('marked')).toHaveProp('android_hyphenationFrequency', 'normal');
  expect(screen.getByTestId('plain').props.android_hyphenationFrequency).toBeUndefined();
});
