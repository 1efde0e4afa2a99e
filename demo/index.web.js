import initSqlite from '@sqlite.org/sqlite-wasm';
import {locales} from '../src/components/Locale/index.web';
import {randomBytes} from '../src/components/Random/index.web';
import {createStandInDevice} from '../src/components/standIns';
import {runInBrowser} from '../web/runInBrowser';

initSqlite().then(async sqlite => {
  const device = createStandInDevice({sqlite, locales, randomBytes});
  await device.settingsStore.write(JSON.stringify({noticeAcceptedAt: new Date().toISOString(), welcomed: true}));
  runInBrowser(device, {banner: 'Demo'});
});
