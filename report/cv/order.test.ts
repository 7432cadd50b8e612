import {aDocument} from '../../test/builders';
import {inReportOrder} from './order';

const titlesInOrder = (language, documents) =>
  inReportOrder(
    documents.map(([category, title]) => aDocument({category, title})),
    language,
  ).map(({title}) => title);

it('orders documents as a crewing officer asks for them', () => {
  expect(
    titlesInOrder('en', [
      ['other', 'BOSIET'],
      ['stcw', 'Advanced Fire Fighting'],
      ['visa', 'US C1/D Visa'],
      ['medical', 'Drug and Alcohol Test'],
      ['medical', 'ENG1'],
      ['seamansBook', 'Discharge Book'],
      ['passport', 'Passport'],
      ['stcw', 'Master Mariner'],
    ]),
  ).toEqual([
    'Master Mariner',
    'Passport',
    'Discharge Book',
    'ENG1',
    'Drug and Alcohol Test',
    'US C1/D Visa',
    'Advanced Fire Fighting',
    'BOSIET',
  ]);
});

it.each(['en', 'pl'])('sorts Ł between L and Z in %s', language => {
  expect(
    titlesInOrder(language, [
      ['other', 'Zęzy'],
      ['other', 'Ładunki'],
      ['other', 'Labirynt'],
    ]),
  ).toEqual(['Labirynt', 'Ładunki', 'Zęzy']);
});
