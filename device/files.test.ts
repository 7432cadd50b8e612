import fs from 'react-native-fs';
import {files} from './files';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  read: jest.fn(),
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('keeps its files in Documents, which a phone backup includes', () => {
  expect(files.appFolder).toBe('/documents');
});

it('encodes whatever an address cannot hold', () => {
  expect(files.uriOf('/a b/Ż#1%.jpg')).toBe('file:///a%20b/%C5%BB%231%25.jpg');
});

it('reads a range as base64, giving the length before the start', async () => {
  await files.readBase64Range('/backup', 300, 50);

  expect(fs.read).toHaveBeenCalledWith('/backup', 50, 300, 'base64');
});

it('does not read the rest of the file for an empty range', async () => {
  fs.read.mockResolvedValue('cmVzdA==');

  expect(await files.readBase64Range('/backup', 300, 0)).toBe('');
});

it('appends the bytes that base64 stands for', async () => {
  await files.appendBase64('/backup', 'e30=');

  expect(fs.appendFile).toHaveBeenCalledWith('/backup', 'e30=', 'base64');
});

it.each(['copy', 'move'])('refuses to %s onto an existing file', async verb => {
  fs.exists.mockResolvedValue(true);

  await expect(files[verb]('/from', '/to')).rejects.toThrow('exists already');
});

it('accepts that what it removes is gone already', async () => {
  fs.unlink.mockRejectedValue(new Error('File does not exist'));
  fs.exists.mockResolvedValue(false);

  await expect(files.remove('/gone')).resolves.toBeUndefined();
});

it('rejects when what it removes is still there', async () => {
  fs.unlink.mockRejectedValue(new Error('Loading'));
  fs.exists.mockResolvedValue(true);

  await expect(files.remove('/scan')).rejects.toThrow('Loading');
});
