import screenPrivacy from 'dittybox-screen-privacy';
import {AppState, Platform} from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {codeOf} from '../logbook/errorSummary';
import type {
  Authenticator,
  AuthResult,
  PromptLabels,
} from '../services/authenticator';
import {logger} from './logger';

const service = 'com.dittybox.app.lock';

/**
 * The keychain cannot just ask who this is, so a fresh guarded value is written
 * and read back. Nothing is kept that new fingerprints or a new phone could lose.
 */
const promptWithKeychain = async (
  labels: PromptLabels,
): Promise<AuthResult> => {
  if (!(await isPasscodeAuthAvailable())) {
    return 'noPasscode';
  }
  const guarded = {
    service,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt: labels,
  };
  const fresh = `${Date.now()}-${Math.random()}`;
  await resetGenericPassword({service});
  await setGenericPassword('owner', fresh, {
    ...guarded,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  });
  const item = await getGenericPassword(guarded);
  if (!item || item.password !== fresh) {
    return 'failed';
  }
  // Android's fallback cipher gives the value back with no prompt.
  const wasGuarded =
    Platform.OS === 'ios' || item.storage === STORAGE_TYPE.AES_GCM;
  return wasGuarded ? 'passed' : 'failed';
};

const untilActive = (): Promise<void> =>
  new Promise(resolve => {
    if (AppState.currentState === 'active') {
      resolve();
      return;
    }
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });

const promptWhenActive = async (labels: PromptLabels): Promise<AuthResult> => {
  try {
    return await promptWithKeychain(labels);
  } catch (error) {
    if (codeOf(error) !== ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED) {
      throw error;
    }
    await untilActive();
    return promptWithKeychain(labels);
  }
};

const outcomeOf = (error: unknown): AuthResult => {
  switch (codeOf(error)) {
    case ERROR_CODE.AUTH_CANCELED:
      return 'cancelled';
    case ERROR_CODE.PASSCODE_NOT_SET:
      return 'noPasscode';
    default:
      logger.error('unlocking', error);
      return 'failed';
  }
};

let openPrompt: Promise<AuthResult> | undefined;

export const authenticator: Authenticator = {
  // A second check would reset the value that the open prompt is about to read.
  authenticate: (labels: PromptLabels): Promise<AuthResult> => {
    openPrompt ??= promptWhenActive(labels)
      .catch(outcomeOf)
      .finally(() => {
        openPrompt = undefined;
      });
    return openPrompt;
  },
  // There is no such module on iOS, where the scene delegate covers the app.
  hideFromSwitcher: (hidden: boolean): void => screenPrivacy?.setHidden(hidden),
};
