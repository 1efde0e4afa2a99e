import {createContext, useContext} from 'react';
import {useAppState} from '../../src/components/AppState';

const PresenceContext = createContext('active');

/** The one place that asks the phone whether the app is in front. */
export const PresenceProvider = ({children}) => <PresenceContext value={useAppState()}>{children}</PresenceContext>;

export const useIsInFront = () => useContext(PresenceContext) === 'active';

/** Under one of its own prompts, iOS counts the app as neither in front nor away. Android counts it as away. */
export const useIsAway = () => useContext(PresenceContext) === 'background';
