import {localeFor} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import {titleIn} from '../../i18n/titles';
import type {Contract} from '../../logbook/records/contract';
import type {Document} from '../../logbook/records/document';
import {attachmentFileOf} from '../attachments/attachmentFiles';
import {UserError} from '../errors';
import {withWorkFolder} from '../folders';
import {selectAttachmentsOf, selectProfile} from '../logbook';
import {printReport, selectCareer} from '../report';
import {sharePdfs} from '../share';
import type {OnProgress, Thunk} from '../types';
import {messages} from './messages';
import {
  type CopySource,
  prepareCopies,
  type PreparedCopies,
} from './prepareCopies';

/** Titled in the report's language, since the agency reads the names. */
const sourceOf =
  (record: Document | Contract): Thunk<CopySource> =>
  (_dispatch, getState, {files}) => {
    const locale = localeFor(selectProfile(getState()).reportLanguage);
    const isDocument = 'category' in record;
    const attachments = selectAttachmentsOf(
      getState(),
      isDocument ? {documentId: record.id} : {contractId: record.id},
    );
    return {
      title: isDocument
        ? titleIn(locale, record.title)
        : `${record.vesselName} ${record.signOn}`,
      person:
        isDocument && record.belongsTo === 'someoneElse'
          ? record.holderName
          : undefined,
      files: attachments.map(attachment => attachmentFileOf(files, attachment)),
    };
  };

/** Prepares the records' copies, and the CV, as the profile's choices say. */
export const prepareToSend =
  (
    records: (Document | Contract)[],
    onProgress: OnProgress,
  ): Thunk<Promise<PreparedCopies>> =>
  (dispatch, getState, {files}) =>
    withWorkFolder(files, async folder => {
      const {reportLanguage, sendWithCv, sendCombined, sendSize} =
        selectProfile(getState());
      const {t} = localeFor(reportLanguage);
      const sources = records.map(record => dispatch(sourceOf(record)));
      if (sendWithCv) {
        const path = `${folder}/cv.pdf`;
        const career = selectCareer(getState());
        if (career.profile.reportSections.length === 0) {
          throw new UserError(terms.noSections);
        }
        await dispatch(printReport(career, path));
        sources.unshift({
          title: t(messages.cv),
          files: [{path, mime: 'application/pdf'}],
        });
      }
      const combinedTitle = sendCombined
        ? t(sendWithCv ? messages.cvAndDocuments : messages.documents)
        : undefined;
      return dispatch(
        prepareCopies(sources, {size: sendSize, combinedTitle}, onProgress),
      );
    });

/** One document as one PDF, on every tier. */
export const shareDocument =
  (document: Document): Thunk =>
  async (dispatch, _getState, {files}) => {
    const copies = await dispatch(
      prepareCopies([dispatch(sourceOf(document))], {size: 'email'}, () => {}),
    );
    try {
      if (copies.incomplete.length > 0) {
        throw new UserError(messages.incomplete);
      }
      await dispatch(sharePdfs([copies.files[0].path]));
    } finally {
      await files.remove(copies.folder);
    }
  };
