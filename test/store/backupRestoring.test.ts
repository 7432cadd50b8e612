import {restoreBackup} from '../../store/backup/restoreBackup';
import {selectAttachments, selectDocuments} from '../../store/logbook';
import {backupOf, checkFile, importFile} from '../backups';
import {aDocument, aLogbook, anAttachment, aRule, times} from '../builders';
import {createFakes, imageOf} from '../fakes';
import {openStore, openStoreOn} from '../openStore';

const OLDER = '2026-01-01T00:00:00.000Z';
const NEWER = '2026-12-01T00:00:00.000Z';

const passport = aDocument({title: 'Passport', expiryDate: '2030-01-01'});
const page = anAttachment({documentId: passport.id});
const here = {documents: [passport], attachments: [page]};

const titlesIn = app => app.select(selectDocuments).map(({title}) => title);
const imagesIn = app =>
  app
    .select(selectAttachments)
    .map(scan => app.files.contents.get(`/app/${scan.filePath}`));

let app;

beforeEach(async () => {
  app = await openStore({logbook: aLogbook(here)});
});

const restore = async (mode, records) =>
  importFile(app, await backupOf(records), mode);

describe('Merge', () => {
  it('takes a newer record', async () => {
    await restore('merge', {
      documents: [{...passport, title: 'Newer', updatedAt: NEWER}],
    });

    expect(titlesIn(app)).toEqual(['Newer']);
  });

  it('passes over an older record', async () => {
    await restore('merge', {
      documents: [{...passport, title: 'Older', updatedAt: OLDER}],
    });

    expect(titlesIn(app)).toEqual(['Passport']);
  });

  it('takes a newer deletion', async () => {
    await restore('merge', {
      documents: [{...passport, deleted: true, updatedAt: NEWER}],
    });

    expect(titlesIn(app)).toEqual([]);
  });

  it('counts what was added, updated and skipped', async () => {
    const outcome = await restore('merge', {
      documents: [{...passport, updatedAt: NEWER}, aDocument()],
      attachments: [page],
    });

    expect(outcome).toMatchObject({
      documents: {added: 1, updated: 1, skipped: 0, removed: 0},
      attachments: {added: 0, updated: 0, skipped: 1, removed: 0},
    });
  });

  it('brings back an image that had gone missing', async () => {
    app.files.contents.clear();

    await restore('merge', here);

    expect(imagesIn(app)).toEqual([imageOf(page)]);
  });
});

describe('Replace all', () => {
  it('leaves only the backup’s files', async () => {
    const otherPage = anAttachment({documentId: passport.id});

    await restore('replace', {documents: [passport], attachments: [otherPage]});

    expect([...app.files.contents.values()]).toEqual([imageOf(otherPage)]);
  });

  it('mends an image that was damaged here', async () => {
    app.files.contents.set(`/app/${page.filePath}`, 'damaged');

    await restore('replace', here);

    expect(imagesIn(app)).toEqual([imageOf(page)]);
  });

  it('brings a deleted document back for good', async () => {
    const afterDeleting = {
      documents: [{...passport, deleted: true, updatedAt: NEWER}],
    };
    await restore('merge', afterDeleting);

    await restore('replace', here);
    await restore('merge', afterDeleting);

    expect(titlesIn(app)).toEqual(['Passport']);
  });

  it('restores more records than the free tier may add', async () => {
    await restore('replace', {documents: times(30, () => aDocument())});

    expect(titlesIn(app)).toHaveLength(30);
  });

  it('arms the restored reminders', async () => {
    await restore('replace', {
      documents: [passport],
      reminderRules: [aRule({documentId: passport.id})],
    });

    expect(app.notifier.scheduled()).toMatchObject([{title: 'Passport'}]);
  });
});

/** From the given call on, every use of the disk fails, as after a kill. */
const breakDisk = ({files, keyValueStore}, firstFailingCall) => {
  let calls = 0;
  const spies = [files, keyValueStore].flatMap(service =>
    Object.keys(service)
      .filter(name => typeof service[name] === 'function')
      .map(name => {
        const real = service[name];
        return jest
          .spyOn(service, name)
          .mockImplementation((...args) =>
            ++calls < firstFailingCall
              ? real(...args)
              : Promise.reject(new Error('The disk failed')),
          );
      }),
  );
  return () => spies.forEach(spy => spy.mockRestore());
};

it.each(['replace', 'merge'])(
  'leaves the old logbook whole wherever the disk fails in a %s',
  async mode => {
    const visa = aDocument({title: 'Visa'});
    const backup = await backupOf({
      documents: [visa],
      attachments: times(2, () => anAttachment({documentId: visa.id})),
    });
    const afterEachFailure = [];

    for (let step = 1, hasFailed = true; hasFailed; step++) {
      const fakes = createFakes({logbook: aLogbook(here)});
      const importing = await openStoreOn(fakes);
      const mendDisk = breakDisk(fakes, step);
      hasFailed = await checkFile(importing, backup)
        .then(staged => importing.store.dispatch(restoreBackup(staged, mode)))
        .then(
          () => false,
          () => true,
        );
      mendDisk();
      if (hasFailed) {
        const relaunched = await openStoreOn(fakes);
        afterEachFailure.push([
          titlesIn(importing),
          titlesIn(relaunched),
          imagesIn(relaunched),
        ]);
      }
    }

    expect(afterEachFailure.length).toBeGreaterThan(10);
    expect(afterEachFailure).toEqual(
      afterEachFailure.map(() => [['Passport'], ['Passport'], [imageOf(page)]]),
    );
  },
);
