import {Text} from '../../controls';

export const Observation = ({children}) => <Text testID="history.observation">{children}</Text>;
