import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const store = createAsyncStorage('settings');

export const settingsStore = {
  read: () => store.getItem('settings'),
  write: text => store.setItem('settings', text),
};
