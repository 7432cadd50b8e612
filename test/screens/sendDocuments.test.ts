import {aDocument, times} from '../builders';
import {filePaths, held, storedLogbook} from '../fakes';
import {aJpeg, aPdf, pagesInPdf} from '../files';
import {happen, sees, stayAway, tap, toggle} from '../launch';
import {
  course,
  launchWith,
  openWith,
  passport,
  send,
  TWO_DOCUMENTS,
} from '../sending';

let fakes;

const cameraScans = () => [
  [course, ...times(12, () => aJpeg('Page', 2_500_000))],
];

it('shares one PDF for each document, named by person and title', async () => {
  fakes = await openWith(TWO_DOCUMENTS);

  expect(await send(fakes, 2)).toMatchObject([
    {name: 'Anna Nowak - Passport.pdf', mime: 'application/pdf'},
    {name: 'Anna Nowak - ECDIS.pdf', mime: 'application/pdf'},
  ]);
});

it('puts a document’s pictures and PDFs into its PDF, in their order', async () => {
  fakes = await openWith([
    [passport, aJpeg('Photo page'), await aPdf(['Visa', 'Stamps'])],
  ]);

  const [{bytes}] = await send(fakes, 1);

  expect(await pagesInPdf(bytes)).toEqual(['Photo page', 'Visa', 'Stamps']);
});

it('sends an original PDF unchanged', async () => {
  const signed = await aPdf(['Course'], {ownerPassword: 'issuer'});
  fakes = await openWith([[course, signed]]);

  expect(await send(fakes, 1)).toMatchObject([{bytes: signed}]);
});

it('combines all into one PDF, with the CV first', async () => {
  fakes = await openWith(TWO_DOCUMENTS);
  await toggle('Include the CV');
  await toggle('One combined PDF');

  const [{bytes}] = await send(fakes, 3);

  expect(await pagesInPdf(bytes)).toEqual([
    expect.stringContaining('Anna Nowak'),
    'Photo page',
    'Stamps',
    'Course',
  ]);
});

it('tells two documents with one title apart', async () => {
  fakes = await openWith([
    [course, aJpeg('A')],
    [aDocument({title: 'ECDIS'}), aJpeg('B')],
  ]);

  expect((await send(fakes, 2)).map(({name}) => name)).toEqual([
    'Anna Nowak - ECDIS.pdf',
    'Anna Nowak - ECDIS 2.pdf',
  ]);
});

it('scales 30 MB of pictures to fit an email', async () => {
  fakes = await openWith(cameraScans());

  const [{bytes}] = await send(fakes, 1);

  expect(bytes.length).toBeLessThan(18_000_000);
});

it('scales them further for a slow link', async () => {
  fakes = await openWith(cameraScans());
  await toggle('Smaller, for a slow link');

  const [{bytes}] = await send(fakes, 1);

  expect(bytes.length).toBeLessThan(5_000_000);
});

it('names the large files when the whole cannot fit', async () => {
  fakes = await openWith([[course, (await aPdf([''])).padEnd(19_000_000)]]);

  await tap('Prepare (1)');

  expect([/does not fit in 18 MB/, 'ECDIS · 19 MB'].map(sees)).toEqual([
    true,
    true,
  ]);
});

it('names a document whose file is missing', async () => {
  fakes = await openWith(TWO_DOCUMENTS);
  fakes.files.contents.delete(
    `/app/${storedLogbook(fakes).attachments[0].filePath}`,
  );

  await tap('Prepare (2)');

  expect([/are left out of/, 'Passport'].map(sees)).toEqual([true, true]);
});

it('leaves no copy behind after Cancel', async () => {
  fakes = await openWith(TWO_DOCUMENTS);
  const before = filePaths(fakes);
  const scaling = held();
  const {resize} = fakes.images;
  fakes.images.resize = (...args) =>
    scaling.promise.then(() => resize(...args));
  await tap('Prepare (2)');

  await tap('Cancel');
  await happen(scaling.release);

  expect(filePaths(fakes)).toEqual(before);
});

it('opens Pro when a free user sends several', async () => {
  fakes = await openWith(TWO_DOCUMENTS, 'none');

  await tap('Prepare (2)');

  expect(sees('Dittybox Pro')).toBe(true);
});

it('shares one document from its own screen on the free tier', async () => {
  fakes = await launchWith(TWO_DOCUMENTS, 'none');
  await tap('Passport');

  await tap('Share as PDF');

  expect(await pagesInPdf(fakes.sharer.shared[0].bytes)).toEqual([
    'Photo page',
    'Stamps',
  ]);
});

it('sends as images the pages of a PDF that only the phone can read', async () => {
  fakes = await openWith([[course, aJpeg('Front'), '%PDF-1.7 malformed']]);
  fakes.pdfRenderer.pageCount = async () => 1;
  fakes.pdfRenderer.renderPage = (_path, _index, _pixels, toPath) =>
    fakes.files.writeBase64(toPath, btoa(aJpeg('Rendered')));

  const [{bytes}] = await send(fakes, 1);

  expect(await pagesInPdf(bytes)).toEqual(['Front', 'Rendered']);
});

it('still shares what it prepared after a deleted scan is cleared away', async () => {
  fakes = await openWith(TWO_DOCUMENTS);
  await tap('Prepare (2)');
  fakes.files.contents.set('/app/scans/deleted.jpg', aJpeg());
  await stayAway(fakes, 0);

  await tap('Share');

  expect(fakes.sharer.shared).toHaveLength(2);
});
