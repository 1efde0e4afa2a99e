import {appointmentScreens} from '../Appointment/screens';
import {checkInScreens} from '../CheckIn/screens';
import {doctorScreens} from '../Doctor/screens';
import {documentScreens} from '../Document/screens';
import {exerciseScreens} from '../Exercise/screens';
import {gameScreens} from '../Game/screens';
import {historyScreens} from '../History/screens';
import {infoScreens} from '../Info/screens';
import {medicationScreens} from '../Medication/screens';
import {noteScreens} from '../Note/screens';
import {reportScreens} from '../Report/screens';
import {resultScreens} from '../Result/screens';
import {settingsScreens} from '../Settings/screens';
import {symptomScreens} from '../Symptom/screens';
import {timelineScreens} from '../Timeline/screens';

/**
 * Every screen but Today, by route name. `load` fetches its module when it is first shown, and the module exports
 * `<route name>Screen`. A screen with `hidesBar` has the whole window: editors, games and doctor mode.
 * The browser fetches those that are `nearToday` first.
 */
export const SCREENS = {
  More: {load: () => import('./MoreScreen'), nearToday: true},
  ...appointmentScreens,
  ...checkInScreens,
  ...doctorScreens,
  ...documentScreens,
  ...exerciseScreens,
  ...gameScreens,
  ...historyScreens,
  ...infoScreens,
  ...medicationScreens,
  ...noteScreens,
  ...reportScreens,
  ...resultScreens,
  ...settingsScreens,
  ...symptomScreens,
  ...timelineScreens,
};
