import {read} from '@e965/xlsx';
import fc from 'fast-check';
import {COUNTRY_CODES} from '../../i18n/countries';
import {localeFor} from '../../i18n/locale';
import {plusDays} from '../../logbook/days';
import {
  type Contract,
  PAID_STATUSES,
  PAY_BASES,
} from '../../logbook/records/contract';
import {type Language, LANGUAGES} from '../../logbook/records/preferences';
import {newestFirst} from '../../logbook/sea-time/contracts';
import {CURRENCY_CODES, toMajorUnits} from '../../logbook/sea-time/currencies';
import {readSeaService} from '../../logbook/spreadsheet/readSeaService';
import {aContract} from '../../test/builders';
import {anyContractDates, SEEDED} from '../../test/properties';
import {seaServiceSheet} from './seaServiceSheet';

const TODAY = '2027-01-07';

const exported = (
  contracts: Contract[],
  language: Language = 'en',
  withWages = true,
) => seaServiceSheet(contracts, localeFor(language), {withWages, today: TODAY});

const sheetOf = (base64: string) =>
  Object.values(read(base64, {type: 'base64', cellStyles: true}).Sheets)[0];

const optional = <Value>(value: fc.Arbitrary<Value>) =>
  fc.option(value, {nil: undefined});

const anyName = fc.constantFrom(
  'M/V Żuraw',
  'Чайка (ex Tern)',
  '=1+1',
  '007',
  'Total Sea',
  'Vessel',
  '12.03.2015',
  'A "B" & <C>; D',
  '2/O',
);
const anyText = fc.oneof(fc.constant(''), anyName);
const anyMeasure = optional(
  fc.nat(40_000_000).map(hundredths => hundredths / 100),
);

const anyPay = fc
  .tuple(
    fc.constantFrom(...CURRENCY_CODES),
    fc.constantFrom(...PAY_BASES),
    optional(fc.nat()),
    optional(fc.nat()),
  )
  .map(([currency, basis, pay, paid]) => ({
    currency,
    [basis]: pay && toMajorUnits(pay, currency),
    amountPaid: paid && toMajorUnits(paid, currency),
  }));

const anyParticulars = fc.record({
  vesselName: anyName,
  imo: optional(fc.stringMatching(/^\d{7}$/)),
  flag: fc.constantFrom('', ...COUNTRY_CODES),
  vesselType: anyText,
  rank: anyText,
  company: anyText,
  grossTonnage: anyMeasure,
  deadweight: anyMeasure,
  engineType: anyText,
  enginePowerKw: anyMeasure,
  paidStatus: fc.constantFrom(...PAID_STATUSES),
  notes: fc.oneof(anyText, fc.constant('Dry dock\nin Gdańsk')),
});

const anyContract = fc
  .tuple(anyContractDates, optional(fc.nat(300)), anyParticulars, anyPay)
  .map(([dates, plannedDays, particulars, pay]) =>
    aContract({
      ...dates,
      ...particulars,
      ...pay,
      plannedEnd:
        plannedDays === undefined
          ? undefined
          : plusDays(dates.signOn, plannedDays),
    }),
  );

it.each(LANGUAGES)('is imported as the same contracts from %s', language => {
  const noStamp = {id: undefined, updatedAt: undefined, deleted: undefined};
  const property = fc.property(
    fc.array(anyContract, {maxLength: 5}),
    contracts => {
      const sheet = readSeaService(exported(contracts, language), TODAY);

      expect(sheet.contracts).toEqual(
        newestFirst(contracts).map(contract => ({...contract, ...noStamp})),
      );
      expect(sheet).toMatchObject({
        problems: [],
        needsDateOrder: false,
        needsCurrency: false,
      });
    },
  );

  fc.assert(property, {...SEEDED, numRuns: 30});
});

it.each(LANGUAGES)('keeps every flag in %s', language => {
  const contracts = COUNTRY_CODES.map(flag => aContract({flag}));
  const sheet = readSeaService(exported(contracts, language), TODAY);

  expect(sheet.contracts.map(({flag}) => flag)).toEqual(COUNTRY_CODES);
});

it('has headings and flags in the user’s language', () => {
  const sheet = sheetOf(exported([aContract({flag: 'CY'})], 'de'));

  expect([sheet.C1.v, sheet.C2.v]).toEqual(['Flagge', 'Zypern']);
});

it('stores text that looks like a formula as text', () => {
  const {A2} = sheetOf(exported([aContract({vesselName: '=1+1'})]));

  expect([A2.t, A2.v, A2.f]).toEqual(['s', '=1+1', undefined]);
});

it('stores a date as a date that shows its month by name', () => {
  const {F2} = sheetOf(exported([aContract({signOn: '2021-03-23'})]));

  expect(F2).toMatchObject({t: 'n', w: '23 Mar 2021'});
});

it('makes a column wide enough for its longest text', () => {
  const sheet = sheetOf(exported([aContract({vesselName: 'x'.repeat(30)})]));

  expect(sheet['!cols']?.[0].wch).toBeGreaterThan(30);
});

it('says nothing of money unless wages are asked for', () => {
  const contract = aContract({
    monthlyWage: 4250,
    currency: 'NOK',
    paidStatus: 'partial',
    amountPaid: 9876,
  });

  expect(
    JSON.stringify(sheetOf(exported([contract], 'en', false))),
  ).not.toMatch(/4250|9876|NOK|paid|wage/i);
});
