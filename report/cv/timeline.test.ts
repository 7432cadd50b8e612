import {localeFor} from '../../i18n/locale';
import {aContract, aProfile, times} from '../../test/builders';
import {htmlOf} from './blocks';
import {timeline} from './timeline';

/** One contract a year, back from 2026. */
const timelineOf = (...contracts) =>
  timeline(
    {
      profile: aProfile(),
      contracts: contracts.map((fields, index) =>
        aContract({
          signOn: `${2026 - index}-01-01`,
          signOff: `${2026 - index}-04-30`,
          ...fields,
        }),
      ),
      documents: [],
      today: '2027-01-07',
      isPreview: false,
    },
    localeFor('en'),
  );

const textOf = blocks =>
  htmlOf(blocks)
    .markup.replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();

const colorsOf = blocks => htmlOf(blocks).markup.match(/#[0-9A-F]{6}/g);

it('has a row for each ship', () => {
  const {rows} = timelineOf(
    {vesselName: 'Star'},
    {vesselName: 'Tern'},
    {vesselName: 'Star'},
  );

  expect(rows.map(row => textOf([row]))).toEqual(['Star', 'Tern']);
});

it('gives a renamed ship one row with both names', () => {
  const {rows} = timelineOf(
    {vesselName: 'Spirit', imo: '9000027'},
    {vesselName: 'Fulmar', imo: '9000027'},
  );

  expect(rows.map(row => textOf([row]))).toEqual(['Spirit ex Fulmar']);
});

it('leaves out a ship that is yet to be joined', () => {
  expect(
    textOf(
      timelineOf(
        {vesselName: 'Star', signOn: '2027-06-01', signOff: undefined},
        {vesselName: 'Tern'},
      ).rows,
    ),
  ).toBe('Tern');
});

it('colours each contract as the legend colours its rank', () => {
  const {head, rows} = timelineOf(
    {rank: 'C/O'},
    {rank: 'Chief Mate'},
    {rank: '2/O'},
  );

  expect(colorsOf(head)).toEqual(['#0B2545', '#3D8BD9']);
  expect(colorsOf(rows)).toEqual(['#0B2545', '#0B2545', '#3D8BD9']);
});

it('prints a long name and a long rank in full', () => {
  const {head, rows} = timelineOf({
    vesselName: 'Powstaniec Wielkopolski Drugi',
    rank: 'Starszy oficer pokładowy i ładunkowy',
  });

  expect(textOf([...head, ...rows])).toBe(
    'Starszy oficer pokładowy i ładunkowy 2026 Powstaniec Wielkopolski Drugi',
  );
});

it('gathers the earliest ranks once the colours run out', () => {
  const {head} = timelineOf(
    ...times(10, index => ({rank: `Grade ${index + 1}`})),
  );

  expect(textOf(head)).toContain('Grade 8 Earlier ranks');
});
