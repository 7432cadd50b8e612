import {common} from '../../../components/messages';
import {messages as person} from '../../../components/person/messages';
import {messages as documents} from '../../../views/documents/messages';
import {messages as onboarding} from '../../../views/onboarding/messages';
import {messages as scan} from '../../../views/scan/messages';
import {messages as seaTime} from '../../../views/sea-time/messages';

export const freshInstall = async ({t, tap, tab, type, choose, visit}) => {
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
  await tap(common.cancel);
};
