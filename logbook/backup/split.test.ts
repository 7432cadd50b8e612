import {createSplitter} from './split';

const MEGABYTE = 1_000_000;

it('replaces each image by its number', () => {
  const splitter = createSplitter();

  const images = splitter.take('[{"base64":"QQ=="},{"base64" : "Qg=="}]');

  expect([images, splitter.remainder()]).toEqual([
    ['QQ==', 'Qg=='],
    '[{"base64":"0"},{"base64" : "1"}]',
  ]);
});

it('leaves alone a note that quotes the key', () => {
  expect(
    createSplitter().take(JSON.stringify({notes: '"base64":"QQ=="'})),
  ).toEqual([]);
});

it('refuses more than 32 MB besides the images', () => {
  expect(() => createSplitter().take(' '.repeat(33 * MEGABYTE))).toThrow(
    'tooMuchText',
  );
});

it('refuses an image of more than 30 MB before it has ended', () => {
  expect(() =>
    createSplitter().take(`{"base64":"${'A'.repeat(41 * MEGABYTE)}`),
  ).toThrow('scanTooLarge');
});
