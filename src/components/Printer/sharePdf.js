import {FileSystem} from 'react-native-file-access';
import {generatePDF} from 'react-native-html-to-pdf';
import {ensureFolder, uriOf} from '../Files/disk';
import {PICTURES_FOLDER, TRANSIT_FOLDER} from '../Files/folders';
import {openShareSheet} from '../Sharing/shareSheet';

export async function sharePdf({html, name, paper: {width, height, margin}}) {
  await ensureFolder(PICTURES_FOLDER);
  const {filePath} = await generatePDF({
    html,
    // The web view reads the pictures from here. Inlined, a dozen would be more than it takes.
    baseURL: uriOf(`${PICTURES_FOLDER}/`),
    fileName: name,
    width,
    height,
    // Only iOS reads these two, without which its pages are beige. Android takes its margins from the CSS.
    padding: margin,
    bgColor: '#ffffff',
  });
  try {
    await ensureFolder(TRANSIT_FOLDER);
    await FileSystem.mv(filePath, `${TRANSIT_FOLDER}/${name}.pdf`);
  } catch (error) {
    await FileSystem.unlink(filePath);
    throw error;
  }
  await openShareSheet(`${name}.pdf`, 'application/pdf');
}
