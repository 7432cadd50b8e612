import {Platform} from 'react-native';
import fs from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import {pdfMaker} from './pdfMaker';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  moveFile: jest.fn(),
}));
jest.useFakeTimers();

const html = '<head></head>';

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  generatePDF.mockResolvedValue({filePath: '/cache/a.pdf'});
});

it('prints on white A4 with padding alone on iOS', async () => {
  await pdfMaker.print(html);

  expect(generatePDF).toHaveBeenCalledWith({
    html: '<head></head>',
    width: 595,
    height: 842,
    padding: 36,
    bgColor: '#FFFFFF',
  });
});

it('prints on A4 with a page rule alone on Android', async () => {
  Platform.OS = 'android';

  await pdfMaker.print(html);

  expect(generatePDF).toHaveBeenCalledWith({
    html: '<head><style>@page{margin:36pt}</style></head>',
    width: 595,
    height: 842,
  });
});

it('moves a file printed elsewhere into the cache', async () => {
  generatePDF.mockResolvedValue({filePath: '/tmp/b.pdf'});

  expect(await pdfMaker.print(html)).toBe('/cache/b.pdf');
  expect(fs.moveFile).toHaveBeenCalledWith('/tmp/b.pdf', '/cache/b.pdf');
});

it('leaves a file printed in the cache where it is', async () => {
  expect(await pdfMaker.print(html)).toBe('/cache/a.pdf');
  expect(fs.moveFile).not.toHaveBeenCalled();
});

describe('when the library never answers', () => {
  let failure;

  beforeEach(() => {
    generatePDF.mockReturnValueOnce(new Promise(() => {}));
    failure = pdfMaker.print(html).catch(error => error.message);
  });

  afterEach(() => jest.runAllTimersAsync());

  it('gives up after a minute', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await failure).toBe('Making the PDF timed out');
  });

  it('holds a second job back meanwhile', async () => {
    pdfMaker.print(html);

    await jest.advanceTimersByTimeAsync(59_000);

    expect(generatePDF).toHaveBeenCalledTimes(1);
  });

  it('still prints the next job', async () => {
    const next = pdfMaker.print(html);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await next).toBe('/cache/a.pdf');
  });
});
