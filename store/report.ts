import {mimeOf, type Scan} from '../logbook/records/attachment';
import {MEGABYTE} from '../logbook/records/size';
import type {ScanCopy} from '../report/cv/career';
import {reportHtml, reportName} from '../report/cv/report';
import {scansInReport} from '../report/cv/scans';
import type {Files} from '../services/files';
import {inAppFolder, makeSharePath, storedFilePaths} from './folders';
import {
  selectAttachments,
  selectContracts,
  selectCurrentDocuments,
  selectProfile,
} from './logbook';
import {selectIsPro} from './selectors';
import {selectToday} from './session';
import type {Thunk} from './types';

/** The whole report is in memory while it prints, and has to fit in an email. */
export const MAX_REPORT_SCAN_MEGABYTES = 18;

export class TooManyScansError extends Error {
  constructor(readonly megabytes: number) {
    super(`The chosen scans come to ${megabytes} MB`);
  }
}

export interface PrintedReport {
  path: string;
  /** Scans left out because their image is not on this device. */
  missingScans: number;
}

const copiesOf = async (files: Files, wanted: Scan[]): Promise<ScanCopy[]> => {
  const here = await storedFilePaths(files);
  const scans = wanted.filter(scan => here.has(scan.filePath));
  const sizes = await Promise.all(
    scans.map(scan => files.sizeOf(inAppFolder(files, scan.filePath))),
  );
  const megabytes = Math.ceil(
    sizes.reduce((sum, size) => sum + size, 0) / MEGABYTE,
  );
  if (megabytes > MAX_REPORT_SCAN_MEGABYTES) {
    throw new TooManyScansError(megabytes);
  }
  return Promise.all(
    scans.map(async ({documentId, filePath}) => ({
      documentId,
      dataUri: `data:${mimeOf(filePath)};base64,${await files.readBase64(
        inAppFolder(files, filePath),
      )}`,
    })),
  );
};

/** On the free tier every page is marked as a preview. */
export const printReport =
  (): Thunk<Promise<PrintedReport>> =>
  async (_dispatch, getState, {files, pdfMaker}) => {
    const state = getState();
    const profile = selectProfile(state);
    const documents = selectCurrentDocuments(state);
    const scans = scansInReport(
      selectAttachments(state),
      documents,
      profile.report,
    );
    const copies = await copiesOf(files, scans);
    const printed = await pdfMaker.print(
      reportHtml({
        profile,
        documents,
        contracts: selectContracts(state),
        copies,
        today: selectToday(state),
        isPreview: !selectIsPro(state),
      }),
    );
    const path = await makeSharePath(files, reportName(profile), 'pdf');
    await files.move(printed, path);
    return {path, missingScans: scans.length - copies.length};
  };
