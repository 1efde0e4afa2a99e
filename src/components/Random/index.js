import 'react-native-get-random-values';

export const randomBytes = count => globalThis.crypto.getRandomValues(new Uint8Array(count));
