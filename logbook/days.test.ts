import {dayOf, daysBetween, isDay, lastDayOfMonths, plusDays} from './days';

it.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
  'reads the day from the local clock in %s',
  zone => {
    setTimeZone(zone);

    expect([
      dayOf(new Date(2027, 2, 12, 0, 5)),
      dayOf(new Date(2027, 2, 12, 23, 55)),
    ]).toEqual(['2027-03-12', '2027-03-12']);
  },
);

it('counts the short day of a clock change as a whole day', () => {
  setTimeZone('Europe/Warsaw');

  expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it('steps onto a day that has no midnight', () => {
  setTimeZone('America/Santiago');

  expect(plusDays('2026-09-05', 1)).toBe('2026-09-06');
});

it.each([
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-1-1',
  '12.03.2027',
  '',
])('does not take "%s" for a day', text => {
  expect(isDay(text)).toBe(false);
});

it.each(['2040-00-05', '2028-23-07'])(
  'refuses %s even where Date rolls a month over, as on Hermes',
  text => {
    const rolledOver = jest
      .spyOn(Date.prototype, 'getUTCDate')
      .mockReturnValue(Number(text.slice(8)));
    const accepted = isDay(text);
    rolledOver.mockRestore();

    expect(accepted).toBe(false);
  },
);

it('accepts a day that the local zone skipped', () => {
  setTimeZone('Pacific/Apia');

  expect(isDay('2011-12-30')).toBe(true);
});

it('ends whole months on the eve of the same date', () => {
  expect(lastDayOfMonths('2027-03-01', 6)).toBe('2027-08-31');
});

it('ends a month that began on the 31st on the last day of a shorter one', () => {
  expect(lastDayOfMonths('2027-01-31', 1)).toBe('2027-02-28');
});
