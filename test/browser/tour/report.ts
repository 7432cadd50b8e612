import {common} from '../../../components/messages';
import {messages as documents} from '../../../views/documents/messages';
import {messages as report} from '../../../views/report/messages';
import {messages as send} from '../../../views/send-documents/messages';

export const reportTab = async ({
  t,
  tap,
  tab,
  choose,
  phone,
  control,
  visit,
}) => {
  await tab(report.title);
  await phone.getByTestId('first-page').waitFor();
  await visit('report');
  await tap(report.send);
  await visit('send-documents');
  await phone.getByRole('button').last().click();
  await control('button', t(send.back)).waitFor({timeout: 120_000});
  await visit('send-documents-prepared');
  await tap(common.close);
  await choose('Pro', 'none');
  await tap(report.preview);
  await phone.locator('.pdf img').first().waitFor();
  await visit('report-preview');
  await tap(common.close);

  await choose('Storage fails on', 'writes');
  await control('switch', t(report.joinHitches)).click();
  await tab(documents.title);
  await control('button', t(common.retry)).waitFor();
  await visit('save-failure');
  await choose('Storage fails on', 'nothing');
  await tap(common.retry);
};
