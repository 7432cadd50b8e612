import {shareAttachment} from '../../store/attachments/share';
import {deleteDocument, setArchived} from '../../store/documents';
import {retrySave} from '../../store/lifecycle';
import {aDocument, aLogbook, anAttachment} from '../builders';
import {filePaths} from '../fakes';
import {openStore} from '../openStore';

const passport = aDocument();

let app;

beforeEach(async () => {
  app = await openStore({
    logbook: aLogbook({
      documents: [passport],
      attachments: [anAttachment({documentId: passport.id})],
    }),
  });
});

it('deletes a document’s files with it', async () => {
  await app.run(deleteDocument(passport.id));

  expect(filePaths(app)).toEqual([]);
});

it('deletes the shared copy of a page too', async () => {
  await app.run(
    shareAttachment({path: filePaths(app)[0], mime: 'image/jpeg'}, 'Passport'),
  );

  await app.run(deleteDocument(passport.id));

  expect(filePaths(app)).toEqual([]);
});

it('keeps the files of an archived document', async () => {
  await app.run(setArchived(passport.id, true));

  expect(filePaths(app)).toHaveLength(1);
});

describe('when the deletion could not be stored', () => {
  beforeEach(async () => {
    app.keyValueStore.state.failing = 'writes';
    await app.run(deleteDocument(passport.id));
  });

  it('keeps the files', () => {
    expect(filePaths(app)).toHaveLength(1);
  });

  it('deletes them once it is', async () => {
    app.keyValueStore.state.failing = 'nothing';

    await app.run(retrySave());

    expect(filePaths(app)).toEqual([]);
  });
});
