import {FileSystem} from 'react-native-file-access';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {printer} from '../index';

const mockDisk = new Map();

// As on Android: the PDF gets a temporary name, and making a folder that exists is an error.
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async ({html, fileName}) => {
    const filePath = `/cache/${fileName}8213.pdf`;
    mockDisk.set(filePath, html);
    return {filePath, numberOfPages: '1', base64: ''};
  }),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache', DocumentDir: '/files'},
  FileSystem: {
    exists: async path => mockDisk.has(path),
    async mkdir(path) {
      if (mockDisk.has(path)) throw new Error('EEXIST');
      mockDisk.set(path, 'folder');
    },
    mv: jest.fn(async (source, target) => void mockDisk.set(target, mockDisk.get(source)).delete(source)),
    unlink: async path => void mockDisk.delete(path),
  },
}));
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: false, dismissedAction: true}))}));

const job = {html: '<p>One</p>', name: 'report-2027-01-06', paper: {width: 595, height: 842, margin: 42}};

beforeEach(() => {
  mockDisk.clear();
  jest.clearAllMocks();
});

test('the PDF is made on white paper of the given size, and shared from the transit folder', async () => {
  await printer.print(job);
  expect(generatePDF).toHaveBeenCalledWith(expect.objectContaining({width: 595, height: 842, bgColor: '#ffffff'}));
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({url: 'file:///cache/transit/report-2027-01-06.pdf', type: 'application/pdf'}),
  );
});

test('a second report replaces the first, and no other copy stays', async () => {
  await printer.print(job);
  await printer.print({...job, html: '<p>Two</p>'});
  expect(Object.fromEntries(mockDisk)).toEqual({
    '/files/Journal/files': 'folder',
    '/cache/transit': 'folder',
    '/cache/transit/report-2027-01-06.pdf': '<p>Two</p>',
  });
});

test('a PDF that cannot be moved is deleted, and nothing is shared', async () => {
  FileSystem.mv.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(printer.print(job)).rejects.toThrow('ENOSPC');
  expect([...mockDisk.keys()]).toEqual(['/files/Journal/files', '/cache/transit']);
  expect(Share.open).not.toHaveBeenCalled();
});
