import {type BookType, CFB, utils, type WorkBook, write} from '@e965/xlsx';
import {readSeaService} from './readSeaService';
import {MAX_SHEET_MEGABYTES, MAX_SHEET_ROWS} from './types';

const TODAY = '2027-01-07';

const date = (serial: number, format = 'dd/mm/yyyy') => ({
  t: 'n',
  v: serial,
  z: format,
});

const HEADINGS = ['Vessel', 'From', 'To', 'Wage'];
// 23 March to 1 September 2021.
const DATES = [date(44278), date(44440)];
const TEXT = 'Vessel\tFrom\tTo\nŻuraw Чайка\t23.03.2021\t01.09.2021\n';
const CONTRACT = {
  vesselName: 'Żuraw Чайка',
  signOn: '2021-03-23',
  signOff: '2021-09-01',
};

const bookOf = (...sheets: unknown[][][]): WorkBook => {
  const book = utils.book_new();
  sheets.forEach(rows =>
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows)),
  );
  return book;
};

const readBook = (book: WorkBook, bookType: BookType = 'xlsx') =>
  readSeaService(write(book, {type: 'base64', bookType}), TODAY);

const readText = (text: string, encoding: BufferEncoding = 'utf8') =>
  readSeaService(Buffer.from(text, encoding).toString('base64'), TODAY);

const refusal = (reason: string) => expect.objectContaining({reason});

describe('a workbook', () => {
  it.each<BookType>(['xlsx', 'xls', 'ods'])('is read from .%s', bookType => {
    const book = bookOf([HEADINGS, [CONTRACT.vesselName, ...DATES]]);

    expect(readBook(book, bookType).contracts).toMatchObject([CONTRACT]);
  });

  it('may count its days from 1904', () => {
    const book = bookOf([HEADINGS, ['Tern', ...DATES]]);
    book.Workbook = {WBProps: {date1904: true}};

    expect(readBook(book).contracts[0].signOn).toBe('2025-03-24');
  });

  it('may have its table on later sheets', () => {
    const book = bookOf(
      [['Date of birth', date(33000)]],
      [HEADINGS, ['Tern', ...DATES]],
      [HEADINGS, ['Skua', ...DATES]],
    );

    expect(readBook(book).contracts).toMatchObject([
      {vesselName: 'Tern'},
      {vesselName: 'Skua'},
    ]);
  });

  it('keeps its hidden sheets to itself', () => {
    const book = bookOf(
      [HEADINGS, ['Tern', ...DATES]],
      [HEADINGS, ['Example', ...DATES]],
    );
    book.Workbook = {Sheets: [{Hidden: 0}, {Hidden: 1}]};

    expect(readBook(book).contracts).toMatchObject([{vesselName: 'Tern'}]);
  });

  it('repeats a merged cell in each of its rows', () => {
    const book = bookOf([
      HEADINGS,
      ['Tern', ...DATES],
      [null, date(44500), date(44600)],
    ]);
    book.Sheets.Sheet1['!merges'] = [utils.decode_range('A2:A3')];

    expect(readBook(book).contracts[1].vesselName).toBe('Tern');
  });

  it('names a currency in a number’s format', () => {
    const wage = {t: 'n', v: 4250.333333, z: '#,##0 [$€-407]'};

    expect(
      readBook(bookOf([HEADINGS, ['Tern', ...DATES, wage]])).contracts,
    ).toMatchObject([{monthlyWage: 4250.33, currency: 'EUR'}]);
  });

  it('means "on board" by a sign-off of TODAY()', () => {
    const book = bookOf([
      HEADINGS,
      ['Tern', date(46300), {...date(46350), f: 'TODAY()'}],
    ]);

    expect(readBook(book).contracts.map(({signOff}) => signOff)).toEqual([
      undefined,
    ]);
  });

  it('has no day in a date that shows only its month', () => {
    const book = bookOf([
      HEADINGS,
      ['Tern', date(44278), date(44440, 'mmm-yy')],
    ]);

    expect(readBook(book).problems).toMatchObject([
      {text: '2021-09', reason: 'notADate'},
    ]);
  });

  it('is asked about when only the dates that fit the US order were converted', () => {
    const book = bookOf([
      HEADINGS,
      ['Tern', date(44259), '25/09/2021'],
      ['Skua', '14/01/2022', date(44719)],
    ]);

    expect(readBook(book).dateExample).toEqual({
      text: '03/04/2021',
      dayFirst: '2021-04-03',
      monthFirst: '2021-03-04',
    });
  });

  it('may claim more rows than it fills', () => {
    const book = bookOf([HEADINGS, ['Tern', ...DATES]]);
    book.Sheets.Sheet1['!ref'] = `A1:D${5 * MAX_SHEET_ROWS}`;

    expect(readBook(book).contracts).toHaveLength(1);
  });

  it('may have a long list on another sheet', () => {
    const ports = Array(MAX_SHEET_ROWS + 1).fill(['Gdynia']);

    expect(
      readBook(bookOf(ports, [HEADINGS, ['Tern', ...DATES]])).contracts,
    ).toHaveLength(1);
  });
});

describe('text', () => {
  it.each([
    ['commas', TEXT.replaceAll('\t', ',')],
    [
      'a byte-order mark and Excel’s first line',
      `\ufeffsep=;\n${TEXT.replaceAll('\t', ';')}`,
    ],
    ['two kinds of line end', TEXT.replace('\n', '\r\n')],
    ['more empty rows than the limit', TEXT + '\t\t\n'.repeat(MAX_SHEET_ROWS)],
  ])('is read with %s', (_, text) => {
    expect(readText(text).contracts).toMatchObject([CONTRACT]);
  });

  it('is read from Excel’s "Unicode text"', () => {
    expect(readText(`\ufeff${TEXT}`, 'utf16le').contracts).toMatchObject([
      CONTRACT,
    ]);
  });

  it('keeps quotes that are part of a pasted name', () => {
    const {contracts} = readText(TEXT.replace('Żuraw', '"Żuraw"'));

    expect(contracts[0].vesselName).toBe('"Żuraw" Чайка');
  });
});

describe('a file is refused', () => {
  it('in an old code page', () => {
    expect(() => readText('Schiff;von\nMöwe;23.03.2021', 'latin1')).toThrow(
      refusal('oldCodePage'),
    );
  });

  it('when it is too large', () => {
    expect(() =>
      readText('x'.repeat(MAX_SHEET_MEGABYTES * 2 ** 20 + 3)),
    ).toThrow(refusal('tooLarge'));
  });

  it('when its text has too many rows', () => {
    expect(() =>
      readText(TEXT + 'Tern\t\t\n'.repeat(MAX_SHEET_ROWS - 1)),
    ).toThrow(refusal('tooManyRows'));
  });

  it('when its sheet has too many rows', () => {
    const book = bookOf([HEADINGS, ...Array(MAX_SHEET_ROWS).fill(['Tern'])]);

    expect(() => readBook(book)).toThrow(refusal('tooManyRows'));
  });

  it('when it has a password', () => {
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(container, '/EncryptedPackage', [1, 2, 3]);
    const base64 = CFB.write(container, {type: 'base64'});

    expect(() => readSeaService(base64, TODAY)).toThrow(refusal('password'));
  });

  // Without its patch, the library never returns from this file.
  it('when its compressed data has no end', () => {
    expect(() =>
      readText('PK\x03\x04\x14\x00\x00\x00\x08\x00', 'latin1'),
    ).toThrow(refusal('unreadable'));
  });

  it('when a changed digit breaks its checksum', () => {
    const bytes = write(bookOf([HEADINGS, ['Tern', ...DATES]]), {
      type: 'binary',
    });

    expect(() => readText(bytes.replace('44278', '44279'), 'latin1')).toThrow(
      refusal('unreadable'),
    );
  });

  it.each([
    ['a damaged workbook', 'PK\x03\x04 cut short'],
    ['a PDF', '%PDF-1.7\n\xe2\xe3'],
    ['a photo', '\xff\xd8\xff\xe0\x00\x10JFIF'],
  ])('when it is %s', (_, bytes) => {
    expect(() => readText(bytes, 'latin1')).toThrow(refusal('unreadable'));
  });

  it.each(['', ' \n', ';;\n;;'])('when it holds only %j', text => {
    expect(() => readText(text)).toThrow(refusal('empty'));
  });
});
