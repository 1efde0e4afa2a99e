import {NativeModules} from 'react-native';

/** Makes `Date` follow the phone's time zone. By itself it keeps the one in which the app was started. */
export const followTimeZone = () => void NativeModules.TimeZoneCache.reset();
