import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import {extractText, getDocumentProxy} from 'unpdf';
import {CAREER_SIZES, sampleCareer} from '../../dev/samples/career';
import {reportHtml} from '../../report/cv/report';
import {launchChromium} from '../../scripts/chromium';
import {PAGE_MARGIN_POINTS} from '../../services/pdfMaker';

const TODAY = '2027-01-07';

let pdf;
let pages;

before(async () => {
  const {profile, documents, contracts} = sampleCareer(
    CAREER_SIZES.chiefOfficer,
    TODAY,
  );
  documents[0].issuer = 'Капитан Белозёрцев';
  contracts[0].vesselName = '<b>PI"ILANI</b>';
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.setContent(
      reportHtml({
        profile,
        documents,
        contracts,
        copies: [],
        today: TODAY,
        isPreview: false,
      }),
    );
    await page.addStyleTag({
      content: `@page {margin: ${PAGE_MARGIN_POINTS}pt}`,
    });
    pdf = await getDocumentProxy(
      new Uint8Array(await page.pdf({format: 'A4'})),
    );
    pages = (await extractText(pdf)).text;
  } finally {
    await browser.close();
  }
});

it('prints on A4 pages', async () => {
  const [, , width, height] = (await pdf.getPage(pdf.numPages)).view;

  assert.deepEqual(
    [width, height].map(points => Math.round((points / 72) * 25.4)),
    [210, 297],
  );
});

for (const text of ['Żółciński', 'Белозёрцев', '<b>PI"ILANI</b>']) {
  it(`prints ${text} intact`, () => {
    assert.ok(pages.some(page => page.includes(text)));
  });
}
