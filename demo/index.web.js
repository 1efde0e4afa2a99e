import initSqlite from '@sqlite.org/sqlite-wasm';
import {useWording} from '../js/controls';
import {createJournal} from '../js/journal/journal';
import {KINDS, kindsWhere} from '../js/journal/kinds';
import {createLanguage} from '../js/services/language';
import {createSettings} from '../js/services/settings';
import {clockOf, dayOf, now} from '../js/utilities/moments';
import {locales} from '../src/components/Locale/index.web';
import {randomBytes} from '../src/components/Random/index.web';
import {createStandInDevice} from '../src/components/standIns';
import {runInBrowser} from '../web/runInBrowser';
import {drawLetter} from './letter';
import {sampleJournal} from './sample/index.mjs';
import {LETTER_FILE} from './sample/visits.mjs';

const BANNERS = {en: 'Demo: invented entries, nothing is kept', de: 'Demo: erfundene Einträge, nichts bleibt'};
const DemoBanner = () => BANNERS[useWording().language];

async function skipFirstLaunch(device) {
  const settings = createSettings(device.settingsStore);
  await settings.set({noticeAcceptedAt: now(), welcomed: true});
  const {apply, wording} = createLanguage({device, settings});
  await apply();
  return wording().language;
}

async function fillJournal(device, language) {
  const sample = sampleJournal({today: dayOf(now()), clock: clockOf(now()), language});
  await device.files.write?.(LETTER_FILE, await drawLetter(language));
  await createJournal(device).transaction(async writer => {
    for (const kind of kindsWhere(({list}) => list in sample)) await writer.put(kind, sample[KINDS[kind].list]);
    await writer.save('profile', {name: sample.name});
    await writer.save('emergencyInfo', sample.emergencyInfo);
  });
}

initSqlite().then(async sqlite => {
  const device = createStandInDevice({sqlite, locales, randomBytes});
  await fillJournal(device, await skipFirstLaunch(device));
  runInBrowser(device, {banner: <DemoBanner />});
});
