import * as v from 'valibot';
import {aDocument} from '../test/builders';
import {errorSummary} from './errorSummary';
import {documentSchema} from './records/document';

const thrownBy = work => {
  try {
    work();
  } catch (error) {
    return error;
  }
};

it('gives an error’s class, code and stack', () => {
  const error = Object.assign(new TypeError('No such file'), {
    code: 'ENOENT',
    stack:
      'TypeError: No such file\n    at read (address at main.jsbundle:1:2345)',
  });

  expect(errorSummary(error)).toBe(
    'TypeError ENOENT\n    at read (address at main.jsbundle:1:2345)',
  );
});

it('gives the code of a rejection that is no Error', () => {
  expect(errorSummary({code: 'full', message: 'Anna Nowak.pdf'})).toBe(
    'object full',
  );
});

it.each([
  ['a message', new Error('Cannot open Anna Nowak.pdf')],
  [
    'a message that looks like a stack',
    new Error('Joins\n  at Nowak pier 12:30'),
  ],
  [
    'a message that was replaced afterwards',
    thrownBy(() => {
      const error = new Error('Joins\n  at Nowak pier 12:30');
      throw Object.assign(error, {stack: error.stack, message: 'Not saved'});
    }),
  ],
  ['a cause', new Error('Not saved', {cause: new Error('Nowak')})],
  [
    'a native error’s details',
    Object.assign(new Error(), {userInfo: {path: 'Nowak.pdf'}}),
  ],
  ['a thrown text', 'Anna Nowak'],
  [
    'a value that a schema refused',
    thrownBy(() => v.parse(documentSchema, aDocument({category: 'Nowak'}))),
  ],
  ['text that is no JSON', thrownBy(() => JSON.parse('Nowak'))],
])('leaves out the personal data in %s', (_where, error) => {
  expect(errorSummary(error)).not.toContain('Nowak');
});
