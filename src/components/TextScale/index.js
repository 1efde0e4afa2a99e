import {useWindowDimensions} from 'react-native';

/** The system's text size, where 1 is the default, and the least that the app goes down to. */
export const useSystemTextScale = () => Math.max(1, useWindowDimensions().fontScale);
