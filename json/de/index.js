import backup from './backup.json';
import calendar from './calendar.json';
import checkIn from './checkIn.json';
import common from './common.json';
import exercise from './exercise.json';
import game from './game.json';
import health from './health.json';
import history from './history.json';
import info from './info.json';
import lock from './lock.json';
import medication from './medication.json';
import report from './report.json';
import settings from './settings.json';
import symptom from './symptom.json';
import sync from './sync.json';
import timeline from './timeline.json';
import visits from './visits.json';

// Merged into one tree, so that each file can add its own vocabularies under `codes`.
export const files = [
  backup,
  calendar,
  checkIn,
  common,
  exercise,
  game,
  health,
  history,
  info,
  lock,
  medication,
  report,
  settings,
  symptom,
  sync,
  timeline,
  visits,
];
