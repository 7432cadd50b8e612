import {createSplitter} from './split';

const MEGABYTE = 1_000_000;

let splitter;

beforeEach(() => {
  let count = 0;
  splitter = createSplitter(() => `file ${++count}`);
});

it('puts a name in place of each file', () => {
  const files = splitter.take('[{"base64":"QQ=="},{"base64" : "Qg=="}]');

  expect([files, splitter.remainder()]).toEqual([
    [
      {name: 'file 1', base64: 'QQ=='},
      {name: 'file 2', base64: 'Qg=='},
    ],
    '[{"stagedName":"file 1"},{"stagedName":"file 2"}]',
  ]);
});

it('leaves alone a note that quotes the key', () => {
  expect(splitter.take(JSON.stringify({notes: '"base64":"QQ=="'}))).toEqual([]);
});

it('refuses more than 12 MB besides the files', () => {
  expect(() => splitter.take(' '.repeat(13 * MEGABYTE))).toThrow('tooMuchData');
});

it('refuses a file of more than 30 MB before it has ended', () => {
  expect(() =>
    splitter.take(`{"base64":"${'A'.repeat(41 * MEGABYTE)}`),
  ).toThrow('fileTooLarge');
});
