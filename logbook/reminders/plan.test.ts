import {aDocument, aRule, times} from '../../test/builders';
import {plusDays} from '../days';
import {planReminders} from './plan';

const plan = (documents, daysBefore, now = '2027-01-07T12:00') => {
  const rules = documents.flatMap(({id}) =>
    daysBefore.map(days => aRule({documentId: id, daysBefore: days})),
  );
  return planReminders(documents, rules, new Date(now));
};

const fireTimes = ({reminders}) =>
  reminders.map(({fireAt}) => fireAt.toISOString());

it('keeps to 09:00 on both sides of a clock change', () => {
  setTimeZone('Europe/Warsaw');

  expect(
    fireTimes(plan([aDocument({expiryDate: '2027-04-10'})], [30, 7])),
  ).toEqual(['2027-03-11T08:00:00.000Z', '2027-04-03T07:00:00.000Z']);
});

it('keeps today’s reminder before 09:00', () => {
  expect(
    fireTimes(
      plan([aDocument({expiryDate: '2027-01-14'})], [7], '2027-01-07T08:59'),
    ),
  ).toEqual(['2027-01-07T09:00:00.000Z']);
});

it('skips a rule whose time has passed', () => {
  expect(
    fireTimes(
      plan([aDocument({expiryDate: '2027-01-14'})], [7, 1], '2027-01-07T09:00'),
    ),
  ).toEqual(['2027-01-13T09:00:00.000Z']);
});

it('plans one on the expiry day when all the rules have passed', () => {
  expect(
    fireTimes(plan([aDocument({expiryDate: '2027-01-12'})], [90, 30, 7])),
  ).toEqual(['2027-01-12T09:00:00.000Z']);
});

it('does not double a rule for the expiry day', () => {
  expect(
    fireTimes(plan([aDocument({expiryDate: '2027-01-12'})], [7, 0])),
  ).toEqual(['2027-01-12T09:00:00.000Z']);
});

it('plans nothing for a document whose rules were all removed', () => {
  expect(fireTimes(plan([aDocument({expiryDate: '2027-01-12'})], []))).toEqual(
    [],
  );
});

it.each([{archived: true}, {deleted: true}, {expiryDate: undefined}])(
  'plans nothing for a document with %p',
  fields => {
    expect(
      fireTimes(plan([aDocument({expiryDate: '2030-01-01', ...fields})], [30])),
    ).toEqual([]);
  },
);

it('needs no notice when exactly 49 reminders wait', () => {
  const documents = times(49, index =>
    aDocument({expiryDate: plusDays('2028-01-01', index)}),
  );

  expect(plan(documents, [7]).noticeAt).toBeUndefined();
});
