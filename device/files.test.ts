import {createHash} from 'node:crypto';
import fs from 'react-native-fs';
import {files} from './files';

jest.mock('react-native-fs', () => ({
  exists: jest.fn(),
  read: jest.fn(),
  hash: jest.fn(),
  copyFile: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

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
  fs.unlink.mockRejectedValue(new Error('Busy'));
  fs.exists.mockResolvedValue(true);

  await expect(files.remove('/scan')).rejects.toThrow('Busy');
});

it('hashes with SHA-256, so that every device and version agrees', async () => {
  fs.hash.mockImplementation(async (_path, algorithm) =>
    createHash(algorithm).update('abc').digest('hex'),
  );

  expect(await files.hashOf('/abc')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
