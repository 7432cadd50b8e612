import {aDocument} from '../builders';
import {storedLogbook} from '../fakes';
import {aJpeg} from '../files';
import {choose, control, field, launch, sees, tap, type} from '../launch';

const MEDICAL = [
  'Seafarer Medical Certificate',
  'No. M-2001',
  'Date of expiry 23.02.2028',
];
const COURSE = ['Security Awareness', 'No. S-3001', 'Date of issue 23.02.2022'];

let fakes;

const saved = () => storedLogbook(fakes).documents[0];

const scan = async (button, lines) => {
  fakes.textRecogniser.state.lines = lines;
  await tap(button);
  await tap('Take photo');
};

const attach = (...pages) => {
  fakes.filePicker.state.folder = Object.fromEntries(
    pages.map((lines, index) => [`${index}.jpg`, aJpeg(lines.join('\n'))]),
  );
  return tap('Attach a file');
};

describe('removing a scanned medical', () => {
  beforeEach(async () => {
    fakes = await launch();
    await scan('Scan', MEDICAL);
    await tap('Use');
  });

  it('leaves nothing of it in the certificate that is scanned next', async () => {
    await tap('Remove page 1');

    await scan('Scan a page', COURSE);
    await tap('Use');
    await tap('Save');

    const {title, category, number, expiryDate} = saved();
    expect([title, category, number, expiryDate]).toEqual([
      'Security Awareness VI/6',
      'stcw',
      'S-3001',
      undefined,
    ]);
  });

  it('keeps what the user typed', async () => {
    await type('Number', 'M-2007');

    await tap('Remove page 1');

    expect(field('Number')).toHaveDisplayValue('M-2007');
  });

  it('keeps a category that the user chose', async () => {
    await choose('Medical');

    await tap('Remove page 1');

    expect(control('radio', 'Medical')).toBeChecked();
  });

  it('takes its category away after a refused save too', async () => {
    await type('Issue date', 'soon');
    await tap('Save');

    await tap('Remove page 1');

    expect(control('radio', 'Medical')).not.toBeChecked();
  });
});

describe('a page added to a new document', () => {
  beforeEach(async () => {
    fakes = await launch();
    await tap('Add');
  });

  it('does not change a category that the user chose', async () => {
    await choose('STCW certificate');

    await scan('Scan a page', MEDICAL);
    await tap('Use');

    expect(control('radio', 'STCW certificate')).toBeChecked();
  });

  it('gives its category after the form was saved empty', async () => {
    await tap('Save');

    await scan('Scan a page', MEDICAL);
    await tap('Use');

    expect(control('radio', 'Medical')).toBeChecked();
  });

  it('keeps a value that was corrected in its review when it is removed', async () => {
    await scan('Scan a page', MEDICAL);
    await type('Expiry date', '24.2.28');
    await tap('Use');

    await tap('Remove page 1');

    expect(field('Expiry date')).toHaveDisplayValue('24 Feb 2028');
  });

  it('is read after one that could not be', async () => {
    await scan('Scan a page', []);

    await scan('Add a page', MEDICAL);
    await tap('Use');

    expect(field('Expiry date')).toHaveDisplayValue('23 Feb 2028');
    expect(sees(/Couldn't read text/)).toBe(false);
  });

  it('goes straight to the form when it yields only a title', async () => {
    await scan('Scan a page', ['Security Awareness']);

    expect(field('Title')).toHaveDisplayValue('Security Awareness VI/6');
  });

  it('is read when it is the second of two files', async () => {
    await attach(
      ['Seafarer Medical Certificate', 'No. M-2001'],
      ['Date of expiry 23.02.2028'],
    );
    await tap('Use');
    await tap('Use');

    await tap('Save');

    expect(saved()).toMatchObject({number: 'M-2001', expiryDate: '2028-02-23'});
  });

  it('is saved with the other files of its choice, though they have only a title', async () => {
    await attach(['Security Awareness'], ['Medical Care'], ['Overleaf']);

    await tap('Save');

    expect(storedLogbook(fakes)).toMatchObject({
      documents: [{title: 'Security Awareness VI/6'}],
      attachments: [{}, {}, {}],
    });
  });
});

it('fills only the empty fields from a first page added in Edit', async () => {
  fakes = await launch({
    documents: [
      aDocument({category: 'other', title: 'Fit for duty', number: 'K-1'}),
    ],
  });
  await tap('Fit for duty');
  await tap('Edit');

  await scan('Scan a page', MEDICAL);
  await tap('Use');
  await tap('Save');

  expect(saved()).toMatchObject({
    category: 'other',
    title: 'Fit for duty',
    number: 'K-1',
    expiryDate: '2028-02-23',
  });
});
