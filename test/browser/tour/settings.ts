import {common} from '../../../components/messages';
import {messages as rules} from '../../../components/reminders/messages';
import {messages as profile} from '../../../views/profile/messages';
import {messages as restoreResult} from '../../../views/restore-result/messages';
import {messages as restore} from '../../../views/restore/messages';
import {messages as settings} from '../../../views/settings/messages';
import {download, upload} from '../transfers';

export const settingsTab = async ({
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
  await tap(profile.more);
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
  await visit('settings-exported');
  await page.getByRole('alertdialog').getByRole('button').click();
  await visit('settings');

  await tap(settings.import);
  await visit('restore');
  await upload(page, tap(restore.chooseFile), backup);
  await control('button', t(restore.merge)).waitFor();
  await visit('restore-decision');
  await tap(restore.merge);
  await control('button', t(restoreResult.done)).waitFor();
  await visit('restore-result');
  await tap(restoreResult.done);

  await control('switch', t(settings.lock)).click();
  await control('button', 'Recognise').click();
  await press('Background for 2 min');
  await control('button', 'Fail').click();
  await visit('lock');
};
