import {languages} from '../../../i18n/languages';
import {localeFor} from '../../../i18n/locale';
import {documentsTab, importingDocuments} from './documents';
import {freshInstall} from './freshInstall';
import {recovery} from './recovery';
import {reportTab} from './report';
import {importingContracts, seaTimeTab} from './seaTime';
import {settingsTab} from './settings';

const guideFor = (preview, language, visit) => {
  const {t} = localeFor(language);
  return {
    ...preview,
    t,
    visit,
    tap: (message, values?) => preview.tap(t(message, values)),
    tab: message => preview.control('tab', t(message)).click(),
    back: () => preview.tap('Back'),
    tapLabel: preview.tap,
  };
};

/** Calls `visit` with a name on every screen, first empty and then with a career. */
export const tourEveryScreen = async (preview, language, visit) => {
  const guide = guideFor(preview, language, visit);
  await freshInstall(guide);
  await importingDocuments(guide);

  await preview.choose('Pro', 'active');
  await preview.relaunching(preview.press('Load sample career'));
  await preview.control('tab', 'Settings').click();
  await preview.tap('Language');
  await preview.control('radio', languages[language].ownName).click();
  for (const part of [
    documentsTab,
    seaTimeTab,
    importingContracts,
    reportTab,
    settingsTab,
    recovery,
  ]) {
    await part(guide);
  }
};
