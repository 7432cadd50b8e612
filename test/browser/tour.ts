import {messages as documentParts} from '../../components/documents/messages';
import {messages as form} from '../../components/forms/messages';
import {common} from '../../components/messages';
import {messages as person} from '../../components/person/messages';
import {messages as rules} from '../../components/reminders/messages';
import {languages} from '../../i18n/languages';
import {localeFor} from '../../i18n/locale';
import {messages as contractForm} from '../../views/contract-form/messages';
import {messages as detail} from '../../views/document-detail/messages';
import {messages as documents} from '../../views/documents/messages';
import {messages as joining} from '../../views/joining-check/messages';
import {messages as onboarding} from '../../views/onboarding/messages';
import {messages as report} from '../../views/report/messages';
import {messages as restore} from '../../views/restore/messages';
import {messages as scan} from '../../views/scan/messages';
import {messages as seaTime} from '../../views/sea-time/messages';
import {messages as settings} from '../../views/settings/messages';
import {download, upload} from './transfers';

const guideFor = (preview, language, visit) => {
  const {t} = localeFor(language);
  return {
    ...preview,
    t,
    visit,
    tap: (message, values?) => preview.tap(t(message, values)),
    tab: message => preview.control('tab', t(message)).click(),
    back: () => preview.tap('Back'),
  };
};

const freshInstall = async ({t, tap, tab, type, choose, visit}) => {
  await visit('onboarding');
  await type(t(person.fullName), 'Anna Nowak');
  await tap(onboarding.start);
  await tab(seaTime.title);
  await visit('sea-time-empty');
  await tab(documents.title);
  await choose('Notifications', 'denied');
  await visit('documents-empty');
  await choose('Notifications', 'granted');
  await choose('Camera', 'denied');
  await tap(documents.scan);
  await visit('scan-denied');
  await choose('Camera', 'granted');
  await tap(scan.enterByHand);
  await tap(common.save);
  await visit('document-form-error');
};

const documentsTab = async ({t, tap, tab, back, phone, control, visit}) => {
  await tab(documents.title);
  await visit('documents');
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
  await tap(documentParts.page, {page: 1});
  await visit('page-viewer');
  await tap(common.close);
  await tap(detail.renew);
  await visit('document-renewal');
  await tap(common.cancel);
};

const seaTimeTab = async ({t, tap, tab, back, type, control, visit}) => {
  await tab(seaTime.title);
  await visit('sea-time');
  await tap(seaTime.breakdown);
  await visit('breakdown');
  await back();
  await tap(seaTime.earningsForTax);
  await visit('earnings');
  await back();
  await control('button', 'Sørvåg Star').click();
  await type(t(contractForm.imo), '9074728');
  await tap(contractForm.moreDetails);
  await visit('contract-form');
  await tap(contractForm.flag);
  await visit('picker');
  await back();
  await tap(common.cancel);
  await tap(form.discard);
};

const reportTab = async ({tap, tab, choose, phone, visit}) => {
  await choose('Pro', 'none');
  await tab(report.title);
  await visit('report');
  await tap(report.preview);
  await phone.locator('iframe').waitFor();
  await visit('report-preview');
  await tap(common.close);
};

const settingsTab = async ({
  t,
  tap,
  tab,
  back,
  page,
  control,
  press,
  choose,
  visit,
}) => {
  await tab(settings.title);
  await tap(settings.profile);
  await visit('profile');
  await tap(common.cancel);
  await tap(settings.pro);
  await visit('pro');
  await tap(common.privacyPolicy);
  await visit('privacy');
  await back();
  await tap(common.close);
  await choose('Pro', 'active');
  await tap(settings.defaultReminders);
  await tap(rules.addReminder);
  await visit('default-reminders');
  await back();
  await choose('iCloud', 'full');
  await control('switch', t(settings.sync)).click();
  const backup = await download(page, tap(settings.export));
  await visit('settings');

  await tap(settings.import);
  await visit('restore');
  await upload(page, tap(restore.chooseFile), backup);
  await control('button', t(restore.merge)).waitFor();
  await visit('restore-decision');
  await tap(restore.merge);
  await visit('restore-outcome');
  await tap(restore.done);

  await control('switch', t(settings.lock)).click();
  await control('button', 'Recognise').click();
  await press('Background for 2 min');
  await control('button', 'Fail').click();
  await visit('lock');
};

/** Calls `visit` with a name on every screen, first empty and then with a career. */
export const tourEveryScreen = async (preview, language, visit) => {
  const guide = guideFor(preview, language, visit);
  await freshInstall(guide);

  await preview.choose('Pro', 'active');
  await preview.relaunching(preview.press('Load sample career'));
  await preview.control('tab', 'Settings').click();
  await preview.tap('Language');
  await preview.control('radio', languages[language].ownName).click();
  for (const tab of [documentsTab, seaTimeTab, reportTab, settingsTab]) {
    await tab(guide);
  }

  await preview.choose('Storage fails on', 'reads');
  await preview.relaunching(preview.page.reload());
  await visit('recovery');
};
