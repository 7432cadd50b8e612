import {localeFor} from '../../i18n/locale';
import {aContract, aProfile} from '../../test/builders';
import {htmlOf} from './blocks';
import {summary} from './summary';

/** Each contract lasts the year 2025 unless it says otherwise. */
const textFor = (...contracts) => {
  const {rows} = summary(
    {
      profile: aProfile(),
      contracts: contracts.map(fields =>
        aContract({signOn: '2025-01-01', signOff: '2025-12-31', ...fields}),
      ),
      documents: [],
      today: '2027-01-07',
      isPreview: false,
    },
    localeFor('en'),
  );
  return htmlOf(rows).markup.replace(/(<[^>]*>)+/g, ' ');
};

it('gives the years on tankers', () => {
  expect(textFor({vesselType: 'VLCC'})).toContain('On all tankers 1.0 years');
});

it('does not mention tankers to someone who has not sailed on one', () => {
  expect(textFor({vesselType: 'Ferry'})).not.toContain('tankers');
});

it('has no figure for a ship type that was not stated', () => {
  expect(textFor({vesselType: ''})).not.toContain('ship type');
});

it('counts a renamed ship once', () => {
  expect(
    textFor(
      {vesselName: 'Spirit', imo: '9000027'},
      {vesselName: 'Fulmar', imo: '9000027'},
    ),
  ).toContain('2 contracts · 1 vessel');
});

it('gives a total of less than a month once', () => {
  expect(textFor({signOff: '2025-01-22'})).toContain(
    'Total sea time: 22 days · 1 contract',
  );
});
