import {emsOf, wrap} from './wrap';

it('leaves text that fits on one line', () => {
  expect(wrap('Chief Officer', 10)).toEqual(['Chief Officer']);
});

it('breaks between words rather than at a slash', () => {
  expect(wrap('Training V/1-1', 6)).toEqual(['Training', 'V/1-1']);
});

it('breaks a word that is longer than a line at its hyphen', () => {
  expect(wrap('1234-5678', 4)).toEqual(['1234-', '5678']);
});

it('breaks such a word anywhere if it has no hyphen', () => {
  expect(wrap('1234567', 2)).toEqual(['123', '456', '7']);
});

it('keeps a combining mark with its letter', () => {
  expect(wrap('राजेश', 3)).toEqual(['रा', 'जे', 'श']);
});

it('keeps the line breaks that were typed', () => {
  expect(wrap('Quay 1\r\n\r\nGdynia', 50)).toEqual(['Quay 1', 'Gdynia']);
});

it('gives an accent no width', () => {
  expect(emsOf('Gdańsk')).toBe(emsOf('Gdansk'));
});
