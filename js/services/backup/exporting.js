import {readContents} from '../../journal/exchange/contents';
import {pictureNamesIn} from '../../journal/exchange/format';
import {KINDS, kindsWhere} from '../../journal/kinds';
import {today} from '../../utilities/days';
import {now} from '../../utilities/moments';
import {stretch} from '../../utilities/pacing';
import {inLanes} from './inLanes';
import {createArchive} from './writeArchive';

const AFTER_READING = 0.1;
const AFTER_JOURNAL = 0.3;

/** Resolves to `{isShared, missingPictures}`. */
export async function exportJournal({device, journal, settings}, onProgress) {
  const contents = await readContents(journal);
  for (const kind of kindsWhere(({toFile}) => toFile)) {
    contents.records[kind] = await KINDS[kind].toFile(journal, contents.records[kind]);
  }
  onProgress(AFTER_READING);
  const wanted = [...pictureNamesIn(contents)];
  const stored = new Set(await device.files.list());
  const names = wanted.filter(name => stored.has(name));

  const file = await device.sharing.createFile(`journal-${today()}.zip`);
  const archive = createArchive(file.append);
  await archive.addJournal(contents);
  await inLanes(names, stretch(onProgress, AFTER_JOURNAL, 1), async name =>
    archive.addPicture(name, await device.files.read(name)),
  );
  await archive.end();
  onProgress(1);

  const isShared = await file.share('application/zip');
  if (isShared) await settings.set({exportedAt: now()});
  return {isShared, missingPictures: wanted.length - names.length};
}
