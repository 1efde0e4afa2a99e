import {screen} from '@testing-library/react-native';

/** The texts that are drawn on the charts inside an element. */
export const labelsIn = testID =>
  screen
    .getAllByTestId(testID)[0]
    .queryAll(({props}) => typeof props.content === 'string')
    .map(({props}) => props.content);
