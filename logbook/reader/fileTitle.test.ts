import {titleFromFileName} from './fileTitle';

it.each([
  ['03_AFF_2022.pdf', 'Advanced Fire Fighting VI/3', 'stcw'],
  ['PSCRB2021.PDF', 'Survival Craft and Rescue Boats VI/2', 'stcw'],
  ['MedicalFirstAid.pdf', 'Medical First Aid VI/4', 'stcw'],
  ['passport scan.jpg', 'Passport', 'passport'],
  ['medical-2026.pdf', 'Seafarer Medical Certificate I/9', 'medical'],
  ['US visa C1D.png', 'US C1/D Visa', 'visa'],
])('gives the usual title for %s', (fileName, title, category) => {
  expect(titleFromFileName(fileName)).toEqual({title, category});
});

it('tidies any other name', () => {
  expect(titleFromFileName('07_ice-navigation_scan (2).pdf')).toEqual({
    title: 'Ice navigation',
  });
});

it('gives the category of a name that has no usual title', () => {
  expect(titleFromFileName('China visa.pdf')).toEqual({
    title: 'China visa',
    category: 'visa',
  });
});

it('cuts a name to the length that can be saved', () => {
  expect(titleFromFileName(`${'w'.repeat(200)}.pdf`).title).toHaveLength(120);
});

it.each([
  'IMG_2041.jpg',
  'Scan0007.pdf',
  'certificate 2.pdf',
  'PXL_20260304_101530123.jpg',
  'IMG-20260304-WA0012.jpeg',
  'WhatsApp Image 2026-03-04 at 10.15.30 PM.jpeg',
  'Scanned Document (3).pdf',
  '3f2b8c1e-ab12-4e0b-9c55-0d1e2f3a4b5c.pdf',
  '',
])('gives nothing for "%s"', fileName => {
  expect(titleFromFileName(fileName)).toEqual({});
});
