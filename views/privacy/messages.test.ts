import {readFileSync} from 'node:fs';
import {messages} from './messages';

it('has the same words as the published policy', () => {
  const [, ...published] = readFileSync('PRIVACY-POLICY.md', 'utf8')
    .replaceAll('## ', '')
    .trim()
    .split('\n\n');

  expect(
    Object.values(messages).map(message => message.defaultMessage),
  ).toEqual(published);
});
