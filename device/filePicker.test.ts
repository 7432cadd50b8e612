import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import fs from 'react-native-fs';
import {filePicker} from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {allFiles: '*/*'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('./logger');

const cancelled = {code: 'OPERATION_CANCELED'};

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([{uri: 'content://downloads/7'}]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///my%20cache/a1/picked'},
  ]);
  saveDocuments.mockResolvedValue([{error: null}]);
});

describe('picking', () => {
  const pickBackup = () => filePicker.pickInto('/cache/import.json');

  it('offers every kind of file', async () => {
    await pickBackup();

    expect(pick).toHaveBeenCalledWith({type: '*/*'});
  });

  it('moves the local copy, by its decoded path, to the given one', async () => {
    expect(await pickBackup()).toBe(true);
    expect(fs.moveFile).toHaveBeenCalledWith(
      '/my cache/a1/picked',
      '/cache/import.json',
    );
  });

  it('leaves no copy behind when the move fails', async () => {
    fs.moveFile.mockRejectedValue(new Error('No space'));

    await expect(pickBackup()).rejects.toThrow('No space');
    expect(fs.unlink).toHaveBeenCalledWith('/my cache/a1');
  });

  it('rejects when the copy resolves with an error', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'Offline'}]);

    await expect(pickBackup()).rejects.toThrow('Offline');
  });

  it('gives false when cancelled', async () => {
    pick.mockRejectedValue(cancelled);

    expect(await pickBackup()).toBe(false);
  });
});

describe('picking many', () => {
  const ourPath = expect.stringMatching(/^\/cache\/incoming\/[0-9a-f-]{36}$/);

  beforeEach(() => {
    pick.mockResolvedValue([
      {uri: 'content://downloads/7', name: '../GMDSS.pdf'},
      {uri: 'content://downloads/8', name: 'Visa.pdf'},
    ]);
  });

  it('allows any number of files of any kind', async () => {
    await filePicker.pickMany();

    expect(pick).toHaveBeenCalledWith({type: '*/*', allowMultiSelection: true});
  });

  it("keeps each file's name out of its copy's path", async () => {
    expect(await filePicker.pickMany()).toEqual([
      {name: '../GMDSS.pdf', path: ourPath},
      {name: 'Visa.pdf', path: ourPath},
    ]);
  });

  it('gives two files of one name a path each', async () => {
    const file = {uri: 'content://downloads/7', name: 'Scan.pdf'};
    pick.mockResolvedValue([file, file]);

    const [first, second] = await filePicker.pickMany();

    expect(first.path).not.toBe(second.path);
  });

  it('names a file that could not be copied, and goes on', async () => {
    keepLocalCopy.mockResolvedValueOnce([
      {status: 'error', copyError: 'Offline'},
    ]);

    expect(await filePicker.pickMany()).toEqual([
      {name: '../GMDSS.pdf'},
      {name: 'Visa.pdf', path: ourPath},
    ]);
  });

  it('gives none when cancelled', async () => {
    pick.mockRejectedValue(cancelled);

    expect(await filePicker.pickMany()).toEqual([]);
  });
});

describe('saving', () => {
  const saveBackup = () =>
    filePicker.saveCopy('/cache/my log.json', 'application/json');

  it('saves a copy under the same name', async () => {
    expect(await saveBackup()).toBe(true);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/my%20log.json'],
      fileName: 'my log.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  it('rejects when saving resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{error: 'No space'}]);

    await expect(saveBackup()).rejects.toThrow('No space');
  });

  it('gives false when cancelled', async () => {
    saveDocuments.mockRejectedValue(cancelled);

    expect(await saveBackup()).toBe(false);
  });
});
