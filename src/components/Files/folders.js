import {Dirs} from 'react-native-file-access';

// Worked out on every launch and never stored, because iOS moves an app's container. Only iOS has a Library folder.
export const JOURNAL_FOLDER = `${Dirs.LibraryDir ?? Dirs.DocumentDir}/Journal`;
export const PICTURES_FOLDER = `${JOURNAL_FOLDER}/files`;

/** For files on their way to or from another app. Emptied at every launch. */
export const TRANSIT_FOLDER = `${Dirs.CacheDir}/transit`;
