import initSqlite from '@sqlite.org/sqlite-wasm';
import {mergeInto} from '../js/journal/merging/merge';
import {readExport} from '../js/journal/exchange/readExport';
import {createJournal} from '../js/journal/journal';
import {createLanguage} from '../js/services/language';
import {createSettings} from '../js/services/settings';
import {clockOf, dayOf, now} from '../js/utilities/moments';
import {camera} from '../src/components/Camera/index.web';
import {locales} from '../src/components/Locale/index.web';
import {pdfReader} from '../src/components/PdfReader/index.web';
import {pictures} from '../src/components/Pictures/index.web';
import {printer} from '../src/components/Printer/index.web';
import {randomBytes} from '../src/components/Random/index.web';
import {sharing} from '../src/components/Sharing/index.web';
import {createStandInDevice} from '../src/components/standIns';
import {runInBrowser} from '../web/runInBrowser';
import {chosenSample, DemoBanner} from './DemoBanner';
import {drawLetter} from './letter';
import {sampleJournal} from './sample/index.mjs';
import {LETTER_FILE} from './sample/visits.mjs';

async function skipFirstLaunch(device) {
  const settings = createSettings(device.settingsStore);
  await settings.set({noticeAcceptedAt: now(), welcomed: true});
  const {apply, wording} = createLanguage({device, settings});
  await apply();
  return wording().language;
}

async function fillJournal(device, language) {
  const sample = sampleJournal({name: chosenSample, today: dayOf(now()), clock: clockOf(now()), language});
  await device.files.write(LETTER_FILE, await drawLetter(language));
  await mergeInto(createJournal(device), await readExport(sample));
}

initSqlite().then(async sqlite => {
  // What a browser can really do needs no stand-in.
  const real = {camera, pdfReader, pictures, printer, sharing};
  const device = {...createStandInDevice({sqlite, locales, randomBytes}), ...real};
  await fillJournal(device, await skipFirstLaunch(device));
  // For trying refusals, by hand or from a browser test: standIns.biometrics.outcome = 'failed'
  window.standIns = device;
  runInBrowser(device, {banner: <DemoBanner />});
});
