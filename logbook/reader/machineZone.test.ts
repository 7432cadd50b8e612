import {readZone} from './machineZone';

const read = (...lines) => readZone(lines, '2027-01-07');

const NAME_LINE = 'P<NORMARLOWE<<INES<KARI<<<<<<<<<<<<<<<<<<<<<';
const DATA_LINE = 'HB73021652NOR9106042F3106132<<<<<<<<<<<<<<00';
const VALUES = {
  holderName: 'MARLOWE INES KARI',
  number: 'HB7302165',
  birthDate: '1991-06-04',
  expiryDate: '2031-06-13',
};

it('reads a passport', () => {
  expect(read(NAME_LINE, DATA_LINE)).toMatchObject({...VALUES, code: 'P<'});
});

it('reads a three-line card', () => {
  expect(
    read(
      'ISNORHB73021652<<<<<<<<<<<<<<<',
      '9106042F3106132NOR<<<<<<<<<<<0',
      'MARLOWE<<INES<KARI<<<<<<<<<<<<',
    ),
  ).toMatchObject(VALUES);
});

it('reads a two-line card', () => {
  expect(
    read(
      'I<NORMARLOWE<<INES<KARI<<<<<<<<<<<<<',
      'HB73021652NOR9106042F3106132<<<<<<<0',
    ),
  ).toMatchObject(VALUES);
});

it.each([44, 36])('reads a visa %i characters wide', width => {
  const lines = ['VCNLDMARLOWE<<INES<KARI', 'HB73021652NOR9106042F3106132'].map(
    line => line.padEnd(width, '<'),
  );

  expect(read(...lines)).toMatchObject({...VALUES, code: 'VC'});
});

it("does not take the passport's number for an American visa's", () => {
  expect(read('VNUSAMARLOWE<<INES<<<<', DATA_LINE).number).toBeUndefined();
});

it('reads a name among misread fillers', () => {
  expect(read('P<NORMARL0WE«INES <<<K<<KK<c<', DATA_LINE).holderName).toBe(
    'MARLOWE INES',
  );
});

it('reads zeros that were taken for the letter O', () => {
  expect(read(NAME_LINE, DATA_LINE.replaceAll('0', 'O'))).toMatchObject(VALUES);
});

it('leaves out an expiry date that fails its check digit', () => {
  expect(
    read(NAME_LINE, DATA_LINE.replace('310613', '310618')).expiryDate,
  ).toBeUndefined();
});

it('leaves out a number that fails its check digit', () => {
  expect(
    read(NAME_LINE, DATA_LINE.replace('HB73', 'HB78')).number,
  ).toBeUndefined();
});

it.each(['P<NORMARLOWECSINES<<<<<<<<', 'P<NORMARLOWE<<INESS<<<LLLLLLLL'])(
  'gives no name where fillers may have become letters: %s',
  line => {
    expect(read(line, DATA_LINE).holderName).toBeUndefined();
  },
);

it('reads past marks at the edge of the page', () => {
  expect(read(`i ${NAME_LINE} |`, `& ${DATA_LINE} ]`)).toMatchObject(VALUES);
});

it('reads a card whose rows begin with other print', () => {
  expect(
    read(
      'Bergen 12 IRNORHB73021652<<<<<<<<<<<<<<<',
      'Sign 9106042F3106132NOR<<<<<<<<<<<0',
    ).number,
  ).toBe('HB7302165');
});

it('settles a letter in a date by the check digit', () => {
  expect(
    read(NAME_LINE, DATA_LINE.replace('310613', '3T0613')).expiryDate,
  ).toBe('2031-06-13');
});

it("reads the number when the state's code has lost a letter", () => {
  expect(read(NAME_LINE, DATA_LINE.replace('NOR', 'NR')).number).toBe(
    'HB7302165',
  );
});

it('knows a passport by its second line alone', () => {
  expect(read(DATA_LINE).code).toBe('P<');
});
