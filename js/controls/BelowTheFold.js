import {useDeferredValue} from 'react';

/** Draws its children just after the rest, so that what is in view does not wait for them. */
export const BelowTheFold = ({children}) => useDeferredValue(true, false) && children;
