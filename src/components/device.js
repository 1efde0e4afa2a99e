// The bundler takes each folder's index.js for phones and its index.web.js for the browser.
import {biometrics} from './Biometrics';
import {calendar} from './Calendar';
import {camera} from './Camera';
import {cloudFolder} from './CloudFolder';
import {storage} from './Database';
import {files} from './Files';
import {healthStore} from './HealthStore';
import {locales} from './Locale';
import {nativeScreens} from './NativeScreens';
import {pdfReader} from './PdfReader';
import {pictures} from './Pictures';
import {printer} from './Printer';
import {newId, randomBytes} from './Random';
import {reminderScheduler} from './ReminderScheduler';
import {settingsStore} from './SettingsStore';
import {sharing} from './Sharing';
import {followTimeZone} from './TimeZone';

export const device = {
  biometrics,
  calendar,
  camera,
  cloudFolder,
  storage,
  files,
  followTimeZone,
  healthStore,
  locales,
  nativeScreens,
  pdfReader,
  pictures,
  printer,
  newId,
  randomBytes,
  reminderScheduler,
  settingsStore,
  sharing,
};
