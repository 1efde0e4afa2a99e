/** The face of each mood, from 1 to 5. */
export const MOOD_FACES = {
  1: 'emoticon-frown-outline',
  2: 'emoticon-sad-outline',
  3: 'emoticon-neutral-outline',
  4: 'emoticon-happy-outline',
  5: 'emoticon-excited-outline',
};
