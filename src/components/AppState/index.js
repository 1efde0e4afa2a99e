export {useAppState} from '@react-native-community/hooks';
