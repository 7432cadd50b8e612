import imaging from 'dittybox-imaging';
import {PdfPasswordError} from '../services/pdfRenderer';
import {pdfRenderer} from './pdfRenderer';

jest.mock('dittybox-imaging', () => ({
  pageCount: jest.fn(),
  renderPage: jest.fn(),
}));

describe.each([
  ['pageCount', () => pdfRenderer.pageCount('/a.pdf')],
  ['renderPage', () => pdfRenderer.renderPage('/a.pdf', 0, 2400, '/a.jpg')],
])('%s', (method, call) => {
  it('gives a file that needs a password its own error', async () => {
    imaging[method].mockRejectedValue({code: 'password'});

    await expect(call()).rejects.toThrow(PdfPasswordError);
  });

  it('does not take a damaged file for one with a password', async () => {
    imaging[method].mockRejectedValue({code: 'failed'});

    await expect(call()).rejects.toEqual({code: 'failed'});
  });
});

it('takes a file that opens with no pages for a damaged one', async () => {
  imaging.pageCount.mockResolvedValue(0);

  await expect(pdfRenderer.pageCount('/a.pdf')).rejects.toThrow('no pages');
});
