import {createSelector} from '@reduxjs/toolkit';
import {documentsInCv} from '../logbook/documents/current';
import {safeFileName} from '../logbook/fileName';
import type {Career} from '../report/cv/career';
import {reportHtml, reportName} from '../report/cv/report';
import {makeWorkFolder, withWorkFolder} from './folders';
import {selectContracts, selectDocuments, selectProfile} from './logbook';
import {selectIsPro} from './selectors';
import {selectToday} from './session';
import type {Thunk} from './types';

/** On the free tier every page is marked as a preview. */
export const selectCareer = createSelector(
  [selectProfile, selectDocuments, selectContracts, selectToday, selectIsPro],
  (profile, documents, contracts, today, isPro): Career => ({
    profile,
    documents: documentsInCv(documents),
    contracts,
    today,
    isPreview: !isPro,
  }),
);

export const printReport =
  (career: Career, toPath: string): Thunk =>
  async (_dispatch, _getState, {files, pdfMaker}) =>
    files.move(await pdfMaker.print(reportHtml(career)), toPath);

/** Resolves with the path of the CV, under the name that an agency should see. The caller removes the folder. */
export const printReportToShare =
  (
    career: Career,
    onFolder: (folder: string) => void,
  ): Thunk<Promise<string>> =>
  async (dispatch, _getState, {files}) => {
    const folder = await makeWorkFolder(files);
    onFolder(folder);
    const path = `${folder}/${safeFileName(reportName(career.profile), 'pdf')}`;
    await dispatch(printReport(career, path));
    return path;
  };

const FIRST_PAGE_PIXELS = 1400;

/** Resolves with the CV's first page as a data URI, which leaves no file behind. */
export const renderFirstPage =
  (career: Career): Thunk<Promise<string>> =>
  (dispatch, _getState, {files, pdfRenderer}) =>
    withWorkFolder(files, async folder => {
      await dispatch(printReport(career, `${folder}/cv.pdf`));
      await pdfRenderer.renderPage(
        `${folder}/cv.pdf`,
        0,
        FIRST_PAGE_PIXELS,
        `${folder}/page.jpg`,
      );
      return `data:image/jpeg;base64,${await files.readBase64(
        `${folder}/page.jpg`,
      )}`;
    });
