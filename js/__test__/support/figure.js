import {screen} from '@testing-library/react-native';

/** The regions that are painted on the figures inside an element. */
export const litIn = element =>
  element
    .queryAll(({props}) => props.testID?.startsWith('figure.lit.'))
    .map(({props}) => props.testID.replace('figure.lit.', ''))
    .sort();

export const litOnMap = () => litIn(screen.getByTestId('bodyMap'));
