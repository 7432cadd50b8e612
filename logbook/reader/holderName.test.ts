import {holderName} from './holderName';
import {readPage} from './page';

const DATA_LINE = 'HB73021652NOR9106042F3106132<<<<<<<<<<<<<<00';
const read = (lines, owner?) =>
  holderName(readPage(lines, '2027-01-07'), owner);

describe("without the owner's name", () => {
  const ZONE = ['P<NORKRUEGER<<JOERN<<<<<<<<', DATA_LINE];

  it('keeps the printed accents of a name that the zone confirms', () => {
    expect(read(['Surname KRÜGER', 'Given names JÖRN', ...ZONE])).toBe(
      'KRÜGER JÖRN',
    );
  });

  it('prefers the zone to a printed name that differs', () => {
    expect(read(['Surname KRUCFR', 'Given names JORN', ...ZONE])).toBe(
      'KRUEGER JOERN',
    );
  });

  it('takes the printed end of a name that the zone cuts short', () => {
    const name = 'VANDENBROUCKE MAXIMILIAAN ALBERT FREDERIK';

    expect(
      read([
        `Name: ${name}`,
        'P<NORVANDENBROUCKE<<MAXIMILIAAN<ALBERT<FREDE',
        DATA_LINE,
      ]),
    ).toBe(name);
  });

  it('gives nothing when both the print and the zone are misread', () => {
    expect(
      read(['Name: Krw Eee', 'P<NORKRUEGERCSJOERN<LLLLLL', DATA_LINE]),
    ).toBeUndefined();
  });
});

describe("with the owner's name", () => {
  it.each([
    ['in capitals', ['Name: KRUGER, JORN']],
    ['with misread letters', ['Name: J0RN KRUGFR']],
    ['with a middle name', ['Name: Jorn Peter Kruger']],
    ['under unreadable labels', ['Sma', '| KRUGER', 'Gn ams', 'JORN =']],
    [
      'in a zone with misread fillers',
      ['PCNORKRUEGERS<JOERNKLLLLLL', DATA_LINE],
    ],
    ['in a zone that fails its checks', ['P<NORKRUEGER<<JOERN<<<<']],
  ])('spells it as the owner does when it stands %s', (_, lines) => {
    expect(read(lines, 'Jörn Krüger')).toBe('Jörn Krüger');
  });

  it('does not suggest it for a page that does not show it', () => {
    expect(read(['Certificate No. 7302'], 'Jörn Krüger')).toBeUndefined();
  });

  it.each(['Daniela Sadowski', 'Daniel Sadowska'])(
    'does not take %s for Daniel Sadowski',
    name => {
      expect(read([`Name: ${name}`], 'Daniel Sadowski')).toBe(name);
    },
  );

  it('does not take the start of a longer name in a zone for it', () => {
    expect(read(['P<POLKOWALSKI<<JAN<<<<<<', DATA_LINE], 'Jan Kowal')).toBe(
      'KOWALSKI JAN',
    );
  });

  it('keeps the holder of a page that the owner only signed', () => {
    expect(
      read(['Name: Ines Marlowe', 'Master: Jörn Krüger'], 'Jörn Krüger'),
    ).toBe('Ines Marlowe');
  });

  it('keeps a whole name when the profile has only a first name', () => {
    expect(read(['Name: Ines Marlowe'], 'Ines')).toBe('Ines Marlowe');
  });
});
