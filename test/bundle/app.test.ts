import {read, utils, write} from '@e965/xlsx';
import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {aJpeg, aPdf, pagesInPdf} from '../files';
import {withApp} from './launch';

const CERTIFICATE = [
  'Certificate of Proficiency',
  'Advanced Fire Fighting',
  'Date of expiry: 14 March 2031',
].join('\n');

const aWorkbook = rows =>
  write(utils.book_new(utils.aoa_to_sheet(rows)), {
    type: 'binary',
    compression: true,
  });

for (const platform of ['ios', 'android']) {
  const test = (name, steps, settings?) =>
    it(name, withApp(platform, steps, settings));

  describe(`the ${platform} release`, () => {
    test('launches from the records that version 1 stored', async app => {
      await app.see('Medical 2026');
      app.openTab('Sea Time');
      await app.see('Sørvåg Star');
    });

    test('launches without the workbook and PDF libraries', async app => {
      await app.see('Medical 2026');

      assert.equal(app.hasEvaluated('react-intl'), true);
      assert.equal(app.hasEvaluated('@e965/xlsx'), false);
      assert.equal(app.hasEvaluated('@cantoo/pdf-lib'), false);
    });

    test('schedules a reminder whose tap opens its document', async app => {
      const sixtyDaysBefore = Date.parse('2028-10-11T09:00');
      const {notification} = await app.waitFor(() =>
        [...app.phone.reminders.values()].find(
          ({trigger}) => trigger.timestamp === sixtyDaysBefore,
        ),
      );

      app.tapNotification(notification);

      await app.see('Add to calendar');
      await app.see('Medical 2026');
    });

    test(
      'shows the documents only once it is unlocked',
      async app => {
        const passPrompt = await app.waitFor(() => app.phone.passPrompt);
        assert.equal(app.texts().includes('Medical 2026'), false);

        passPrompt();

        await app.see('Medical 2026');
      },
      {lockEnabled: true},
    );

    test('adds an expiry date to the calendar', async app => {
      await app.tap('Medical 2026');
      await app.tap('Add to calendar');
      await app.see('Remove from calendar');

      const event = app.phone.events.find(({title}) =>
        title.includes('Medical 2026'),
      );
      const start =
        platform === 'ios' ? '2028-12-10T12:00' : '2028-12-10T00:00Z';
      assert.equal(Date.parse(event.startDate), Date.parse(start));
    });

    test('shares a scan as a PDF', async app => {
      await app.tap('Passport');
      await app.tap('Share as PDF');

      const [file] = await app.waitFor(() => app.phone.shared);
      assert.equal(file.type, 'application/pdf');
      assert.equal((await pagesInPdf(file.bytes)).length, 1);
    });

    test('recognises the text of a photo', async app => {
      app.offerInPicker('IMG_0001.jpg', aJpeg(CERTIFICATE));

      await app.tapInTopBar('Import');
      await app.tap('Choose files');

      await app.see('Advanced Fire Fighting VI/3');
    });

    test('imports a PDF by rendering its pages', async app => {
      app.offerInPicker('scan.pdf', await aPdf([CERTIFICATE]));

      await app.tapInTopBar('Import');
      await app.tap('Choose files');
      await app.tap('Save all (1)');

      await app.see('Medical 2026');
      await app.see('Advanced Fire Fighting VI/3');
    });

    test('takes a file from another app', async app => {
      await app.see('Medical 2026');

      app.sendFromAnotherApp('skan świadectwa.pdf', await aPdf([CERTIFICATE]));

      await app.see('Advanced Fire Fighting VI/3');
    });

    test('imports sea service from a workbook', async app => {
      app.offerInPicker(
        'service.xlsx',
        aWorkbook([
          ['Vessel', 'From', 'To'],
          ['Żuraw Чайка', '23.03.2021', '01.09.2021'],
        ]),
      );

      app.openTab('Sea Time');
      await app.tapInTopBar('Import');
      await app.tap('Choose file');
      await app.tap('Import 1 contract');

      await app.see('Sørvåg Star');
      await app.see('Żuraw Чайка');
    });

    test('exports sea service as a workbook', async app => {
      app.openTab('Sea Time');
      await app.tap('Share as a spreadsheet');
      await app.answerAlert('With wages');

      const [file] = await app.waitFor(() => app.phone.shared);
      const [sheet] = Object.values(read(file.bytes, {type: 'binary'}).Sheets);
      assert.match(utils.sheet_to_csv(sheet), /Sørvåg Star/);
    });

    test('sends the CV and a scan as one PDF', async app => {
      app.openTab('Report');
      await app.tap('Send documents');
      await app.switchOn('One combined PDF');
      await app.tap('Prepare (2)');
      await app.tap('Share');

      const [file] = await app.waitFor(() => app.phone.shared);
      const pages = await pagesInPdf(file.bytes);
      assert.equal(pages.length, 2);
      assert.match(pages[0], /Paweł Żółciński/);
    });

    test('names the currencies', async app => {
      app.openTab('Sea Time');
      await app.tap('Add contract');
      await app.tap('EUR');

      await app.see('US Dollar');
    });
  });
}
