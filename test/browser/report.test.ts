import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import {extractText, getDocumentProxy} from 'unpdf';
import {CAREER_SIZES, sampleCareer} from '../../dev/samples/career';
import {times} from '../../dev/samples/times';
import {documentsInCv} from '../../logbook/documents/current';
import {LANGUAGES} from '../../logbook/records/preferences';
import {reportHtml} from '../../report/cv/report';
import {launchChromium} from '../../scripts/chromium';
import {PAGE_MARGIN_POINTS} from '../../services/pdfMaker';

const TODAY = '2027-01-07';

/** Widens Roboto by about 7%, in place of San Francisco, which only Apple's systems have. */
const WIDER_FONT = '.page * {letter-spacing: 0.035em}';

let browser;
let tab;

before(async () => {
  browser = await launchChromium();
  tab = await browser.newPage();
});

after(() => browser.close());

const careerOf = (size, profile = {}) => {
  const logbook = sampleCareer(CAREER_SIZES[size], TODAY);
  return {
    profile: {...logbook.profile, photo: '/9j/', ...profile},
    documents: documentsInCv(logbook.documents),
    contracts: logbook.contracts,
    today: TODAY,
    isPreview: false,
  };
};

const show = async (career, styles = '') => {
  await tab.setContent(reportHtml(career));
  await tab.addStyleTag({
    content: `@page {margin: ${PAGE_MARGIN_POINTS}pt} ${styles}`,
  });
};

const print = async (career, styles = '') => {
  await show(career, styles);
  return getDocumentProxy(new Uint8Array(await tab.pdf({format: 'A4'})));
};

const printedPages = async (career, styles = '') => {
  const {text} = await extractText(await print(career, styles));
  return text.map(page => page.replace(/\s+/g, ' '));
};

/** The text of whatever leaves its cell or its row, or reaches the footer. */
const overflowing = async (career, styles = '') => {
  await show(career, styles);
  return tab.locator('p, .row, .row > div').evaluateAll(elements =>
    elements
      .filter(element => {
        const {bottom} = element.getBoundingClientRect();
        const footer = element.closest('.page').querySelector('.footer');
        return (
          element.scrollWidth > element.clientWidth ||
          bottom > element.parentElement.getBoundingClientRect().bottom ||
          (!footer.contains(element) &&
            bottom > footer.getBoundingClientRect().top)
        );
      })
      .map(element => element.textContent),
  );
};

const missingFrom = (page, texts) => texts.filter(text => !page.includes(text));

it('prints on A4 pages', async () => {
  const pdf = await print(careerOf('cadet'));
  const [, , width, height] = (await pdf.getPage(1)).view;

  assert.deepEqual(
    [width, height].map(points => Math.round((points / 72) * 25.4)),
    [210, 297],
  );
});

it('fits a cadet on one page', async () => {
  assert.equal((await print(careerOf('cadet'))).numPages, 1);
});

for (const fullName of ['Żółciński', 'Белозёрцев', '<b>PI"ILANI</b>']) {
  it(`prints ${fullName} intact`, async () => {
    const [page] = await printedPages(careerOf('cadet', {fullName}));

    assert.ok(page.includes(fullName));
  });
}

for (const reportLanguage of LANGUAGES) {
  it(`fits a chief officer on three pages in ${reportLanguage}`, async () => {
    assert.equal(
      (await print(careerOf('chiefOfficer', {reportLanguage}))).numPages,
      3,
    );
  });

  for (const size of ['chiefOfficer', 'usual']) {
    it(`holds the ${size} career in a wider font in ${reportLanguage}`, async () => {
      assert.deepEqual(
        await overflowing(careerOf(size, {reportLanguage}), WIDER_FONT),
        [],
      );
    });
  }
}

describe('a chief officer’s CV', () => {
  let pages;

  before(async () => {
    pages = await printedPages(careerOf('chiefOfficer'));
  });

  it('has on its first page what a crewing officer decides on', () => {
    assert.deepEqual(
      missingFrom(pages[0], [
        'Rank sought: Chief Officer',
        'Available from',
        'pawel@example.com',
        'Certificate of Competency',
        'Passport',
        "Seaman's Book",
        'Seafarer Medical Certificate',
        'US C1/D Visa',
        'With the company',
        'In rank',
        'On this ship type',
        'On all tankers',
        'Sørvåg Star',
      ]),
      [],
    );
  });

  it('ends each page with the name and the page number', () => {
    assert.deepEqual(
      pages.map(
        page => page.match(/Paweł Żółciński Statuses .* (\d \/ \d)$/)?.[1],
      ),
      ['1 / 3', '2 / 3', '3 / 3'],
    );
  });

  it('repeats the headings of the sea service on the second page', () => {
    assert.match(pages[1], /^Sea service \(continued\) Vessel Type Flag/);
  });

  it('keeps its three pages in a font that is far too wide', async () => {
    const pdf = await print(
      careerOf('chiefOfficer'),
      '.page {font-family: monospace}',
    );

    assert.equal(pdf.numPages, 3);
  });
});

describe('a CV with very long text', () => {
  const career = careerOf('chiefOfficer', {
    fullName: 'Wolfeschlegel '.repeat(14),
    address: 'Quayside '.repeat(111),
  });
  const [licence, course] = career.documents;
  licence.title = 'W'.repeat(120);
  course.issuer = 'Harbour '.repeat(500);
  career.documents.push(
    ...times(30, () => ({...licence, category: 'visa', title: 'Transit'})),
  );

  it('loses no word', async () => {
    const text = (await printedPages(career)).join(' ');

    assert.deepEqual(
      [/Quayside/g, /Harbour/g, /Transit/g].map(
        word => text.match(word).length,
      ),
      [111, 500, 30],
    );
  });

  it('lets nothing overflow', async () => {
    assert.deepEqual(await overflowing(career, WIDER_FONT), []);
  });

  it('prints as many sheets as its footers count', async () => {
    const pages = await printedPages(career);

    assert.ok(pages.at(-1).endsWith(`${pages.length} / ${pages.length}`));
  });
});
