import {aRule} from '../../test/builders';
import {isDaysBefore, ruleChanges} from './rules';

const now = new Date('2027-01-07T12:00:00Z');

it('touches only the rules that come or go', () => {
  const rules = [
    aRule({documentId: 'd', daysBefore: 90}),
    aRule({documentId: 'd', daysBefore: 30}),
  ];

  expect(ruleChanges(rules, 'd', [90, 14], now)).toMatchObject([
    {daysBefore: 30, deleted: true},
    {daysBefore: 14, deleted: false},
  ]);
});

it('lets a rule added again outrank its removal, even with the clock set back', () => {
  const removed = aRule({
    documentId: 'd',
    daysBefore: 30,
    deleted: true,
    updatedAt: '2027-02-01T00:00:00.000Z',
  });

  expect(ruleChanges([removed], 'd', [30], now)).toMatchObject([
    {id: removed.id, updatedAt: '2027-02-01T00:00:00.001Z'},
  ]);
});

it.each(['0', '365', ' 14 '])('accepts "%s" days before', typed => {
  expect(isDaysBefore(typed)).toBe(true);
});

it.each(['', '366', '-1', '1.5', '1e2'])('refuses "%s" days before', typed => {
  expect(isDaysBefore(typed)).toBe(false);
});
