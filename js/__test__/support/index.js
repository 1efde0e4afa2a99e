export {launch, openApp, press, quickAdd, relaunch, setAppState, settle, textsOf, type} from './app';
export {setNow, setTimeZone} from './clock';
export {newDevice, startServices} from './services';
