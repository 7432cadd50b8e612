import {createFileNamer, safeFileName} from './fileName';

it('keeps Polish and Russian letters', () => {
  expect(safeFileName('Żółciński Белозёрцев', 'pdf')).toBe(
    'Żółciński Белозёрцев.pdf',
  );
});

it('lets no text become a path', () => {
  expect(safeFileName('../../US C1/D: "visa"', 'jpg')).toBe('US C1-D visa.jpg');
});

it('cuts a name that a file system would refuse', () => {
  expect(safeFileName('я'.repeat(200), 'pdf')).toBe(`${'я'.repeat(100)}.pdf`);
});

it('names a file even when the text has no letters', () => {
  expect(safeFileName('???', 'jpg')).toBe('Dittybox.jpg');
});

it('keeps combining marks with their letters', () => {
  expect(safeFileName('राजेश कुमार', 'pdf')).toBe('राजेश कुमार.pdf');
});

it('numbers names that would collide, in any letter case', () => {
  expect(['Visa', 'VISA', 'Visa 2'].map(createFileNamer('pdf'))).toEqual([
    'Visa.pdf',
    'VISA 2.pdf',
    'Visa 2 2.pdf',
  ]);
});
