import {messages as attachments} from '../../../components/attachments/messages';
import {messages as form} from '../../../components/forms/messages';
import {common} from '../../../components/messages';
import {messages as detail} from '../../../views/document-detail/messages';
import {messages as documents} from '../../../views/documents/messages';
import {messages as importing} from '../../../views/import-documents/messages';
import {messages as joining} from '../../../views/joining-check/messages';
import {messages as scan} from '../../../views/scan/messages';
import {aPdf} from '../../files';
import {upload} from '../transfers';

const pdfFile = async (name, pageTexts) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(await aPdf(pageTexts), 'latin1'),
});

export const importingDocuments = async ({
  t,
  tap,
  tapLabel,
  page,
  control,
  press,
  visit,
}) => {
  await tap(documents.importFolder);
  await visit('import-documents-empty');
  await tap(common.close);
  await press('Share sample files to the app');
  await control('progressbar', t(importing.reading)).waitFor();
  await visit('import-documents-reading');
  await control('button', t(importing.chooseFiles)).waitFor({timeout: 180_000});
  await upload(page, tap(importing.chooseFiles), [
    await pdfFile('img 0042.pdf', ['Wishing you fair winds']),
    {name: 'Crew list.docx', mimeType: 'text/plain', buffer: Buffer.from('PK')},
  ]);
  await control('button', t(importing.saveAll, {count: 9})).waitFor();
  await visit('import-documents');
  await tapLabel('Certificate of Competency');
  await visit('import-item-form');
  await tap(common.cancel);
  await tap(common.close);
  await tap(form.discard);
};

export const documentsTab = async ({
  t,
  tap,
  tab,
  back,
  phone,
  control,
  visit,
}) => {
  await tab(documents.title);
  await visit('documents');
  await tap(documents.filter);
  await visit('documents-filter');
  await phone.getByRole('button', {name: 'Sørvåg Star'}).click();
  await visit('joining-check');
  await control('radio', t(joining.offer)).click();
  await visit('joining-offer');
  await back();
  await tap(documents.scan);
  await visit('scan');
  await tap(scan.takePhoto);
  await control('button', t(scan.use)).waitFor();
  await visit('scan-review');
  await tap(scan.use);
  await visit('document-form');
  await tap(common.save);
  await visit('document-detail');
  await tap(attachments.page, {page: 1});
  await visit('attachment-viewer');
  await tap(common.close);
  await tap(detail.renew);
  await visit('document-renewal');
  await tap(common.cancel);
  await back();
};
