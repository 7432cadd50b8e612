import {aContract} from '../../test/builders';
import {joinHitches} from './hitches';

const hitch = (year, fields = {}) =>
  aContract({
    vesselName: 'Star',
    rank: 'Chief Officer',
    signOn: `${year}-03-01`,
    signOff: `${year}-03-28`,
    ...fields,
  });

const yearsOfRuns = (...contracts) =>
  joinHitches(contracts, '2027-01-07').map(run =>
    run.map(({signOn}) => Number(signOn.slice(0, 4))),
  );

it('joins consecutive contracts in one rank on one ship', () => {
  expect(yearsOfRuns(hitch(2025), hitch(2026))).toEqual([[2026, 2025]]);
});

it('joins across two spellings of a rank', () => {
  expect(yearsOfRuns(hitch(2025, {rank: 'C/O'}), hitch(2026))).toEqual([
    [2026, 2025],
  ]);
});

it('joins across a change of the ship’s name', () => {
  expect(
    yearsOfRuns(
      hitch(2025, {imo: '9000003', vesselName: 'Fulmar'}),
      hitch(2026, {imo: '9000003'}),
    ),
  ).toEqual([[2026, 2025]]);
});

it('starts again at a promotion', () => {
  expect(yearsOfRuns(hitch(2025, {rank: '2/O'}), hitch(2026))).toEqual([
    [2026],
    [2025],
  ]);
});

it('starts again after a contract on another ship', () => {
  expect(
    yearsOfRuns(hitch(2024), hitch(2025, {vesselName: 'Tern'}), hitch(2026)),
  ).toEqual([[2026], [2025], [2024]]);
});

it('keeps a planned contract apart from those served', () => {
  expect(yearsOfRuns(hitch(2026), hitch(2027))).toEqual([[2027], [2026]]);
});
