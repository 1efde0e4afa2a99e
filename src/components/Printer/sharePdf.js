import {FileSystem} from 'react-native-file-access';
import {generatePDF} from 'react-native-html-to-pdf';
import {ensureFolder} from '../Files/disk';
import {TRANSIT_FOLDER} from '../Files/folders';
import {openShareSheet} from '../Sharing/shareSheet';

export async function sharePdf({html, name, paper: {width, height, margin}}) {
  // Only iOS reads `padding` and `bgColor`, without which its pages are beige. Android takes its margins from the CSS.
  const {filePath} = await generatePDF({html, fileName: name, width, height, padding: margin, bgColor: '#ffffff'});
  try {
    await ensureFolder(TRANSIT_FOLDER);
    await FileSystem.mv(filePath, `${TRANSIT_FOLDER}/${name}.pdf`);
  } catch (error) {
    // Nothing else would ever clear the library's folder.
    await FileSystem.unlink(filePath);
    throw error;
  }
  await openShareSheet(`${name}.pdf`, 'application/pdf');
}
