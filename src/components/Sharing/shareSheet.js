import Share from 'react-native-share';
import {uriOf} from '../Files/disk';
import {TRANSIT_FOLDER} from '../Files/folders';
import {unlessClosed, untilUnlocked} from '../NativeScreens';

/**
 * Hands a file in the transit folder to the phone's share sheet. Resolves to false if the user closed the sheet.
 * The file stays until the next launch, because the receiving app may read it later.
 */
export async function openShareSheet(name, mimeType) {
  await untilUnlocked();
  const answer = Share.open({
    url: uriOf(`${TRANSIT_FOLDER}/${name}`),
    type: mimeType,
    failOnCancel: false,
  });
  return (await unlessClosed(answer, {success: false})).success;
}
