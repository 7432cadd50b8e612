import {aContract} from '../../test/builders';
import {revalidationProgress} from './revalidation';

const progress = (route, dates) =>
  revalidationProgress(route, [aContract(dates)], 'calendar', '2027-01-07');

it('counts service that straddles the five-year edge only from the edge', () => {
  expect(
    progress('fiveYears', {signOn: '2021-06-01', signOff: '2022-01-17'}).served,
  ).toEqual({months: 0, days: 10});
});

it('is met by twelve whole months in five years', () => {
  expect(
    progress('fiveYears', {signOn: '2024-01-01', signOff: '2024-12-31'}).isMet,
  ).toBe(true);
});

it('says how much of three months in the last six is still to go', () => {
  expect(progress('sixMonths', {signOn: '2026-12-01'})).toMatchObject({
    isMet: false,
    toGo: {months: 1, days: 23},
  });
});
