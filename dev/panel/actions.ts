import {keys} from 'idb-keyval';
import type {Bytes} from '../../logbook/bytes';
import {type Day, dayOf, plusMonths} from '../../logbook/days';
import {currentDocuments} from '../../logbook/documents/current';
import {soonestFirst} from '../../logbook/documents/groups';
import {documentStatus} from '../../logbook/documents/status';
import type {Document} from '../../logbook/records/document';
import {emptyLogbook} from '../../logbook/records/logbook';
import {mergeLogbooks} from '../../logbook/records/merge';
import {edited, live} from '../../logbook/records/stamps';
import {fromSyncRecords} from '../../logbook/sync/records';
import type {IncomingFile} from '../../services/incomingFiles';
import {inAppFolder} from '../../store/folders';
import {withVersion} from '../../store/persistence/storedState';
import {jpegBase64Of} from '../browser/canvas';
import {writeCanvasPdf} from '../browser/pdfMaker';
import {clearPersisted} from '../browser/persistence';
import {cloud, standIns} from '../browser/standIns';
import {CAREER_SIZES, type CareerSize, sampleCareer} from '../samples/career';
import {
  drawCertificate,
  drawPortrait,
  SAMPLE_CERTIFICATE,
} from '../samples/certificate';
import {storeIncoming} from '../stand-ins/incomingFiles';

const {clock, files, incomingFiles, keyValueStore, system} = standIns;

const SHARED_SAMPLES = 8;

export const relaunch = (): void => window.location.reload();

export const reset = (): Promise<void> => clearPersisted().then(relaunch);

export const loadCareer = async (size: CareerSize): Promise<void> => {
  const logbook = sampleCareer(size, dayOf(clock.now()));
  logbook.profile.photo = jpegBase64Of(drawPortrait());
  const documents = new Map(
    live(logbook.documents).map(document => [document.id, document]),
  );
  // Ten careers repeat their titles, and drawing each page would take long.
  const imagesByTitle = new Map<string, Bytes>();
  for (const {documentId = '', filePath} of live(logbook.attachments)) {
    const printed = documents.get(documentId) ?? SAMPLE_CERTIFICATE;
    const image =
      imagesByTitle.get(printed.title) ??
      atob(jpegBase64Of(drawCertificate(printed)));
    imagesByTitle.set(printed.title, image);
    files.contents.set(inAppFolder(files, filePath), image);
  }
  // IndexedDB answers in order, so this waits until the images are written.
  await keys();
  keyValueStore.state.values.logbook = JSON.stringify(withVersion(logbook));
  relaunch();
};

export const damageStoredRecord = (): void => {
  const {values} = keyValueStore.state;
  values.logbook &&= values.logbook.replace(
    /"daysBefore":\d+/,
    '"daysBefore":777',
  );
  relaunch();
};

export const stayAway = (milliseconds: number = 0): void => {
  system.goToBackground();
  clock.move(milliseconds);
  system.comeToForeground();
};

const newEditionIfDue = (document: Document, today: Day): Document =>
  ['expired', 'expiring'].includes(documentStatus(document.expiryDate, today))
    ? {...document, issueDate: today, expiryDate: plusMonths(today, 24)}
    : document;

/** As if PDFs and photos had been shared to Dittybox from a mail. */
export const shareSampleFiles = async (): Promise<void> => {
  const today = dayOf(clock.now());
  const documents = currentDocuments(
    sampleCareer(CAREER_SIZES.chiefOfficer, today).documents,
  );
  const batch: IncomingFile[] = [];
  for (const [index, document] of documents
    .slice(0, SHARED_SAMPLES)
    .entries()) {
    const canvas = drawCertificate(newEditionIfDue(document, today));
    const isPdf = index % 2 === 1;
    const file = await storeIncoming(
      files,
      `Scan ${index + 1}.${isPdf ? 'pdf' : 'jpg'}`,
      jpegBase64Of(canvas),
    );
    if (isPdf) {
      await writeCanvasPdf(files, [canvas], file.path);
    }
    batch.push(file);
  }
  incomingFiles.send(batch);
};

/** Changes the synced document that expires first, on a second device of the same account. */
export const changeOnOtherDevice = async (
  changesTo: (document: Document) => Partial<Document>,
): Promise<void> => {
  const syncStore = cloud.storeFor('other device', files);
  // The first pull only starts the downloads.
  await syncStore.pull(undefined);
  const logbook = mergeLogbooks(
    emptyLogbook(),
    fromSyncRecords((await syncStore.pull(undefined)).records),
  );
  const [document] = soonestFirst(currentDocuments(logbook.documents));
  if (document) {
    await syncStore.push([
      {
        kind: 'documents',
        record: edited(document, changesTo(document), clock.now()),
      },
    ]);
    // Likewise here, and the second return reads what has come.
    stayAway();
    setTimeout(stayAway, 300);
  }
};
