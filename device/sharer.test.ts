import Share from 'react-native-share';
import {sharer} from './sharer';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-fs', () => ({CachesDirectoryPath: '/cache'}));

it('shares one file as a single encoded address, with its type', async () => {
  await sharer.share(['/cache/Jan Żak.pdf'], 'application/pdf');

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/Jan%20%C5%BBak.pdf',
    type: 'application/pdf',
  });
});

it('shares many files in one sheet', async () => {
  await sharer.share(['/cache/a.pdf', '/cache/b.pdf'], 'application/pdf');

  expect(Share.open.mock.lastCall[0].urls).toEqual([
    'file:///cache/a.pdf',
    'file:///cache/b.pdf',
  ]);
});

it('opens no empty sheet', async () => {
  await expect(sharer.share([], 'application/pdf')).rejects.toThrow(
    'nothing to share',
  );
});

it('does not count cancelling as a failure', async () => {
  await sharer.share(['/cache/report.pdf'], 'application/pdf');

  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});

it('refuses a file that Android could not attach', async () => {
  await expect(
    sharer.share(['/cache/scan.jpg', '/documents/scan.jpg'], 'image/jpeg'),
  ).rejects.toThrow('in the cache');
});
