import Share from 'react-native-share';
import {sharer} from './sharer';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-fs', () => ({CachesDirectoryPath: '/cache'}));

it('shares an encoded address with its type', async () => {
  await sharer.share('/cache/Jan Żak.pdf', 'application/pdf');

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/Jan%20%C5%BBak.pdf',
    type: 'application/pdf',
  });
});

it('does not count cancelling as a failure', async () => {
  await sharer.share('/cache/report.pdf', 'application/pdf');

  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});

it('refuses a file that Android could not attach', async () => {
  await expect(
    sharer.share('/documents/scan.jpg', 'image/jpeg'),
  ).rejects.toThrow('in the cache');
});
