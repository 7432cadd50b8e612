import {backupOf, importFile} from '../backups';
import {aDocument, aLogbook, anAttachment} from '../builders';
import {createFakes, imageOf} from '../fakes';
import {DAY, openStoreOn} from '../openStore';

const passport = aDocument();
const scan = anAttachment({documentId: passport.id});

let fakes;
let values;

const fileContents = () => [...fakes.files.contents.values()];

beforeEach(() => {
  fakes = createFakes({
    logbook: aLogbook({documents: [passport], attachments: [scan]}),
  });
  values = fakes.keyValueStore.state.values;
});

describe('a damaged logbook that a backup has replaced', () => {
  let app;

  beforeEach(async () => {
    values.logbook = '{"cut off';
    app = await openStoreOn(fakes);
    await importFile(app, await backupOf({}), 'replace');
  });

  it('is still kept, with its images, after 29 days', async () => {
    await app.stayAway(29 * DAY);

    expect(fileContents()).toEqual(['{"cut off', imageOf(scan)]);
  });

  it('is gone, with its images, after 30 days', async () => {
    await app.stayAway(30 * DAY);

    expect(fileContents()).toEqual([]);
  });
});

describe('a copy that version 1 set aside', () => {
  let app;

  const isKept = () =>
    [...Object.values(values), ...fileContents()].includes('{"old copy');

  beforeEach(async () => {
    values['logbook.unusable'] = '{"old copy';
    app = await openStoreOn(fakes);
  });

  it('is still kept 29 days after the update', async () => {
    await app.stayAway(29 * DAY);

    expect(isKept()).toBe(true);
  });

  it('is gone 30 days after the update', async () => {
    await app.stayAway(30 * DAY);

    expect(isKept()).toBe(false);
  });
});
