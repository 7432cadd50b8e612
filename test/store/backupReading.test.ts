import {utf8Of} from '../../logbook/bytes';
import {LogbookFullError} from '../../logbook/records/size';
import {selectDevice} from '../../store/device';
import {aMinimalFile, bytesOf, checkFile, importFile} from '../backups';
import {aContract, aDocument, aLogbook, times} from '../builders';
import {filePaths, storedLogbook} from '../fakes';
import {openStore} from '../openStore';

const file = aMinimalFile();
const [document] = file.documents;
const [scan] = file.scans;
const indented = JSON.stringify(file, null, '\t');

const reversedKeys = (_key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
const escaped = letter =>
  `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;

let app;

beforeEach(async () => {
  app = await openStore({logbook: aLogbook()});
});

it.each([
  ['only the required fields', JSON.stringify(file)],
  ['a byte-order mark', `\ufeff${indented}`],
  ['CRLF', indented.replaceAll('\n', '\r\n')],
  ['its keys in another order', JSON.stringify(file, reversedKeys)],
  ['escaped letters', indented.replace(/[ёА-яb]/g, escaped)],
  ['escaped slashes', indented.replaceAll('/', '\\/')],
  ['wrapped base64', indented.replace('/9j/', '/9j/\\r\\n')],
  ['unknown keys', JSON.stringify({photo: {base64: '?'}, ...file})],
  [
    'null for absent values',
    JSON.stringify({
      ...file,
      documents: [{...document, issueDate: null, issuer: null}],
    }),
  ],
])('imports a file with %s', async (_form, text) => {
  await importFile(app, utf8Of(text), 'replace');

  expect(storedLogbook(app)).toMatchObject({
    profile: {fullName: 'Артём Белозёрцев'},
    documents: [
      {title: 'US C1/D', issuer: '', notes: 'It says "base64":"QUJD" here'},
    ],
    reminderRules: [{documentId: 'd', daysBefore: 14}],
  });
  expect([...app.files.contents.values()]).toEqual([
    '\xff\xd8\xff\xe0\x00\x10',
  ]);
});

it('gives a rule and a scan without a time their document’s', async () => {
  await importFile(app, bytesOf(file), 'replace');

  const stamp = {updatedAt: '2026-12-01T08:00:00.000Z'};
  expect(storedLogbook(app)).toMatchObject({
    reminderRules: [stamp],
    attachments: [stamp],
  });
});

it.each([
  '2026-12-24T18:00:00+02:00',
  '2026-12-24T18:00:00+0200',
  '2026-12-24 16:00:00.000Z',
])('reads the time %s', async exportedAt => {
  const staged = await checkFile(app, bytesOf({...file, exportedAt}));

  expect(staged.exportedAt).toBe('2026-12-24T16:00:00.000Z');
});

it('takes over nothing that belongs to the other device', async () => {
  const before = app.select(selectDevice);

  await importFile(app, bytesOf(file), 'replace');

  expect(app.select(selectDevice)).toEqual({
    ...before,
    armedReminders: expect.anything(),
    calendarSearchDue: true,
    lastBackupAt: '2026-12-24T18:00:00.000Z',
  });
  expect(app.keyValueStore.state.values.logbook).not.toMatch(
    /lockEnabled|calendarId|calendarEventId|notificationId/,
  );
});

it('lets nothing in the file steer a path', async () => {
  await importFile(
    app,
    bytesOf({
      ...file,
      scans: [{...scan, id: '../../evil', filePath: '../evil.jpg'}],
    }),
    'replace',
  );

  expect(filePaths(app)).toEqual([
    expect.stringMatching(/^\/app\/scans\/[0-9a-f-]{36}\.jpg$/),
  ]);
});

it.each([
  ['empty', ' \n'],
  ['notUtf8', '\xff\xd8\xff\xe0'],
  ['notJson', 'Vessel;IMO'],
  ['cutOff', bytesOf(file).slice(0, -8)],
  ['otherFormat', '[1, 2]'],
  ['otherFormat', 'null'],
  ['newerVersion', bytesOf({format: 'seafarer-log', version: 2})],
  ['newerVersion', bytesOf({...file, logbookVersion: 99})],
])('refuses a file as %s', async (reason, bytes) => {
  await expect(checkFile(app, bytes)).rejects.toMatchObject({reason});
});

it.each([
  ['version', {version: 'one'}],
  ['documents', {documents: undefined}],
  ['documents.0.title', {documents: [{...document, title: ' '}]}],
  [
    'documents.0.expiryDate',
    {documents: [{...document, expiryDate: '2027-02-30'}]},
  ],
  [
    'documents.0.expiryDate',
    {documents: [{...document, issueDate: '2030-01-01'}]},
  ],
  [
    'contracts.0.signOff',
    {contracts: [aContract({signOn: '2026-02-01', signOff: '2026-01-01'})]},
  ],
  [
    'reminderRules.0.daysBefore',
    {reminderRules: [{documentId: 'd', daysBefore: 366}]},
  ],
  ['scans.0.base64', {scans: [{...scan, base64: '/9j/4*AQ'}]}],
  ['scans.0.base64', {scans: [{...scan, base64: ''}]}],
  ['scans.0.base64', {scans: [{...scan, base64: null}]}],
  ['scans.0.base64', {scans: [{...scan, base64: btoa('No image')}]}],
])('names the bad value at %s', async (place, parts) => {
  await expect(
    checkFile(app, bytesOf(aMinimalFile(parts))),
  ).rejects.toMatchObject({reason: 'badValue', place});
});

it('refuses a file whose records could not be read back from storage', async () => {
  const documents = times(900, () => aDocument({notes: 'x'.repeat(2000)}));

  await expect(checkFile(app, bytesOf({...file, documents}))).rejects.toThrow(
    LogbookFullError,
  );
});

it('leaves no file behind after a refusal', async () => {
  await checkFile(app, bytesOf({...file, profile: 7})).catch(() => {});

  expect(filePaths(app)).toEqual([]);
});
