import {bootPhone} from './phone';

const FILE = {
  uri: 'file:///cache/Lanetap-set.csv',
  name: 'Lanetap-set.csv',
  mimeType: 'text/csv',
};

function setUp(open) {
  bootPhone('android', {
    RNShare: {open, getConstants: () => ({}), isBase64File: async () => false},
  });
  return require('services/device/shareSheet').deviceShareSheet;
}

test('a file goes as its address and type, and a link as plain text', async () => {
  const open = jest.fn(async () => ({success: true}));
  const shareSheet = setUp(open);
  await shareSheet.shareFile(FILE);
  await shareSheet.shareText('lanetap://import#e30');
  expect(open.mock.calls.flat()).toEqual([
    {url: FILE.uri, type: 'text/csv', failOnCancel: false},
    {message: 'lanetap://import#e30', failOnCancel: false},
  ]);
});

test('closing the sheet is no error', async () => {
  const shareSheet = setUp(async () => ({success: false, message: 'CANCELED'}));
  await expect(shareSheet.shareFile(FILE)).resolves.toBeUndefined();
});

test("a sheet that can't open is an error", async () => {
  const shareSheet = setUp(() => Promise.reject(new Error('not_available')));
  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('not_available');
});
