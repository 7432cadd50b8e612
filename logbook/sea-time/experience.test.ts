import {aContract} from '../../test/builders';
import {experienceOf} from './experience';

const firstHalfOf = (year, fields) =>
  aContract({signOn: `${year}-01-01`, signOff: `${year}-07-01`, ...fields});

const experience = (...contracts) => experienceOf(contracts, '2027-01-07');

it('counts calendar years with the company, leave included', () => {
  expect(
    experience(
      firstHalfOf(2024, {company: 'NORDKAP'}),
      firstHalfOf(2026, {company: 'Nordkap'}),
    ).withCompany,
  ).toBe(2.5);
});

it('starts again with a company after service with another', () => {
  expect(
    experience(
      firstHalfOf(2024, {company: 'Nordkap'}),
      firstHalfOf(2025, {company: 'Hanse'}),
      firstHalfOf(2026, {company: 'Nordkap'}),
    ).withCompany,
  ).toBe(0.5);
});

it('has no years with a company that is not named', () => {
  expect(experience(firstHalfOf(2026)).withCompany).toBeUndefined();
});

it('counts years on board in the present rank, however it is spelt', () => {
  expect(
    experience(
      firstHalfOf(2024, {rank: '3/O'}),
      firstHalfOf(2025, {rank: '2/O'}),
      firstHalfOf(2026, {rank: '2nd Mate'}),
    ).inRank,
  ).toBe(1);
});

describe('a career that ends on an oil tanker', () => {
  const {onType, onTankers} = experience(
    firstHalfOf(2023, {vesselType: 'Bulk carrier'}),
    firstHalfOf(2024, {vesselType: 'LPG carrier'}),
    firstHalfOf(2025, {vesselType: 'Oil/chemical tanker'}),
    firstHalfOf(2026, {vesselType: 'VLCC'}),
  );

  it('has the oil/chemical tanker in its years on the type', () => {
    expect(onType).toBe(1);
  });

  it('has the gas carrier too in its years on all tankers', () => {
    expect(onTankers).toBe(1.5);
  });
});

it('does not take a planned contract for the present one', () => {
  expect(
    experience(
      firstHalfOf(2026, {rank: '2/O'}),
      firstHalfOf(2028, {rank: 'C/O'}),
    ).present.rank,
  ).toBe('2/O');
});

it('has no figures before the first day at sea', () => {
  expect(experience(firstHalfOf(2028))).toBeUndefined();
});
