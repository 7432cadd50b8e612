import {aContract} from '../../test/builders';
import {lastDayOfMonths} from '../days';
import {goalProgress, goalReachedOn, verdictOn} from './goals';

const TODAY = '2027-01-07';

/** Each stint of [months, rank, kW] begins on 1 January, four years after the last. */
const career = (...stints) =>
  stints.map(([months, rank, enginePowerKw], index) => {
    const signOn = `${2010 + 4 * index}-01-01`;
    const signOff = lastDayOfMonths(signOn, months);
    return aContract({rank, enginePowerKw, signOn, signOff});
  });

const progress = (goal, contracts, method = 'calendar') =>
  goalProgress(goal, contracts, method, TODAY);

describe('12 months as Deck Cadet, 6 as 3/O, 8 as 2nd Mate and 10 as Chief Officer', () => {
  const contracts = career(
    [12, 'Deck Cadet'],
    [6, '3/O'],
    [8, '2nd Mate'],
    [10, 'Chief Officer'],
  );

  it('meet chief mate', () => {
    expect(progress({licence: 'chiefMate'}, contracts).isMet).toBe(true);
  });

  it('leave 2 months for master', () => {
    expect(progress({licence: 'master'}, contracts)).toMatchObject({
      isMet: false,
      toGo: {months: 2, days: 0},
    });
  });
});

// prettier-ignore
it.each([
  ['deckOfficer', 2, [[10, 'Deck Cadet']]],
  ['deckOfficer', 4, [[30, 'AB'], [2, 'Deck Cadet']]],
  ['deckOfficer', 12, [[12, 'Engine Cadet']]],
  ['chiefMate', 5, [[12, 'Deck Cadet'], [7, '3/O']]],
  ['master', 6, [[30, '2/O']]],
  ['master', 7, [[5, '2/O'], [12, 'C/O']]],
  ['master', 0, [[12, '2/O'], [12, 'C/O']]],
  ['engineerOfficer', 3, [[9, 'Engine Cadet']]],
  ['engineerOfficer', 1, [[35, 'Motorman']]],
  ['secondEngineer', 4, [[8, '4/E', 750], [6, '3/E', 749]]],
  ['secondEngineer', 12, [[12, 'ETO', 9000]]],
  ['chiefEngineer', 3, [[33, '3/E', 750]]],
  ['chiefEngineer', 0, [[12, '3/E', 750], [12, '2/E', 3000]]],
  ['chiefEngineer', 11, [[13, '3/E', 750], [12, '2/E', 2999]]],
  ['deckRating', 2, [[4, 'OS'], [6, 'Messman']]],
  ['engineRating', 1, [[5, 'Wiper'], [6, 'OS']]],
  ['ableDeck', 8, [[10, 'OS']]],
  ['ableEngine', 2, [[10, 'Oiler']]],
])('leaves %s %i months to go after %j', (licence, months, stints) => {
  expect(progress({licence}, career(...stints)).toGo).toEqual({months, days: 0});
});

it('counts only service from the chosen day', () => {
  expect(
    progress({licence: 'ableDeck', since: '2010-07-01'}, career([10, 'OS']))
      .toGo,
  ).toEqual({months: 14, days: 0});
});

it('takes the user’s own months for each requirement', () => {
  expect(
    progress(
      {licence: 'master', months: [48, 30, 18]},
      career([20, '2/O'], [10, 'C/O']),
    ).toGo,
  ).toEqual({months: 8, days: 0});
});

it('takes the user’s own least power', () => {
  expect(
    progress(
      {licence: 'secondEngineer', leastSize: 3000},
      career([6, '3/E', 2000], [5, '3/E', 3000]),
    ).toGo,
  ).toEqual({months: 7, days: 0});
});

it('counts a contract with no stated power', () => {
  expect(progress({licence: 'secondEngineer'}, career([12, '3/E'])).isMet).toBe(
    true,
  );
});

it('counts days shared by two contracts once', () => {
  const contracts = [...career([6, '3/O']), ...career([8, '2/O'])];

  expect(progress({licence: 'chiefMate'}, contracts).toGo).toEqual({
    months: 4,
    days: 0,
  });
});

it.each([
  ['calendar', 4],
  ['thirtyDay', 0],
])(
  'by the %s method, leaves %i days after 1 January to 26 December',
  (method, days) => {
    const year = aContract({
      rank: '3/O',
      signOn: '2026-01-01',
      signOff: '2026-12-26',
    });

    expect(progress({licence: 'chiefMate'}, [year], method).toGo).toEqual({
      months: 0,
      days,
    });
  },
);

it.each([
  ['counts', {grossTonnage: 500}],
  ['sizeNotStated', {}],
  ['tooSmall', {grossTonnage: 499}],
  ['otherRank', {rank: 'AB'}],
  ['unknownRank', {rank: 'Ice Pilot'}],
  ['tooEarly', {signOff: '2026-01-31'}],
])('gives the verdict "%s" on a contract with %j', (verdict, fields) => {
  const goal = {licence: 'chiefMate', since: '2026-02-01', leastSize: 500};
  const contract = aContract({rank: '2/O', signOn: '2026-01-01', ...fields});

  expect(verdictOn(contract, goal, progress(goal, []).route)).toBe(verdict);
});

describe('the day on which the goal is reached', () => {
  const reachedOn = (...ahead) =>
    goalReachedOn(
      {licence: 'chiefMate'},
      [
        ...career([7, '3/O']),
        ...ahead.map(dates => aContract({rank: '2/O', ...dates})),
      ],
      'calendar',
      TODAY,
    );

  it('may lie in the current contract', () => {
    expect(reachedOn({signOn: '2026-12-01', plannedEnd: '2027-06-30'})).toBe(
      '2027-04-30',
    );
  });

  it('may lie in a planned contract, after the leave between', () => {
    expect(
      reachedOn(
        {signOn: '2026-12-01', plannedEnd: '2027-02-28'},
        {signOn: '2027-05-01', plannedEnd: '2027-08-31'},
      ),
    ).toBe('2027-06-30');
  });

  it.each([
    ['ends too soon', {signOn: '2026-12-01', plannedEnd: '2027-04-29'}],
    ['has no end', {signOn: '2026-12-01'}],
    ['came from a backup with a sign-on in 9999', {signOn: '9999-12-31'}],
  ])('is not known when the contract %s', (_why, dates) => {
    expect(reachedOn(dates)).toBeUndefined();
  });
});
