import 'react-native-get-random-values';
import uuid from 'react-native-uuid';

export const randomBytes = count => globalThis.crypto.getRandomValues(new Uint8Array(count));

// Left alone, the library would draw on Math.random.
export const newId = () => uuid.v4({random: Array.from(randomBytes(16))});
