import {languageAmong, loadTranslations} from './js/services/translations';
import {startEarly} from './src/components/Database/workerCalls.web';
import {locales} from './src/components/Locale';

// SQLite and the likeliest language load while the page runs the app's script, which index.html has already asked for.
startEarly().then(() => import(/* webpackChunkName: "app" */ './web/app'));
loadTranslations(languageAmong(locales())).catch(() => {});
