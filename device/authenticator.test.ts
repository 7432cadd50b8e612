import {AppState, Platform} from 'react-native';
import {
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {authenticator} from './authenticator';
import {logger} from './logger';

jest.mock('./logger');
jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {
    BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode',
  },
  ACCESSIBLE: {},
  ERROR_CODE: {
    AUTH_CANCELED: 'E_AUTH_CANCELED',
    AUTH_INTERACTION_NOT_ALLOWED: 'E_AUTH_INTERACTION_NOT_ALLOWED',
    PASSCODE_NOT_SET: 'E_PASSCODE_NOT_SET',
  },
  STORAGE_TYPE: {AES_GCM: 'KeystoreAESGCM'},
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  getGenericPassword: jest.fn(),
}));

const labels = {title: 'Odblokuj', cancel: 'Anuluj'};
const notOnScreen = {code: 'E_AUTH_INTERACTION_NOT_ALLOWED'};

const check = () => authenticator.authenticate(labels);
const readBackFrom = storage =>
  getGenericPassword.mockImplementation(async () => ({
    password: setGenericPassword.mock.lastCall[1],
    storage,
  }));

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  AppState.currentState = 'active';
  isPasscodeAuthAvailable.mockResolvedValue(true);
  readBackFrom('KeystoreAESGCM');
});

it.each([
  ['android', 'KeystoreAESGCM'],
  ['ios', 'keychain'],
])('passes on %s when the fresh value comes back', async (os, storage) => {
  Platform.OS = os;
  readBackFrom(storage);

  expect(await check()).toBe('passed');
});

it('drops the old item first, in case its key was lost', async () => {
  await check();

  expect(resetGenericPassword.mock.invocationCallOrder[0]).toBeLessThan(
    setGenericPassword.mock.invocationCallOrder[0],
  );
});

it('guards the write and the read alike, with a translated prompt', async () => {
  const guarded = {
    accessControl: 'BiometryAnyOrDevicePasscode',
    authenticationPrompt: {title: 'Odblokuj', cancel: 'Anuluj'},
  };

  await check();

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject(guarded);
  expect(getGenericPassword.mock.lastCall[0]).toMatchObject(guarded);
});

it('forces the cipher that prompts', async () => {
  await check();

  expect(setGenericPassword.mock.lastCall[2].storage).toBe('KeystoreAESGCM');
});

it('fails when Android used a cipher that does not prompt', async () => {
  readBackFrom('KeystoreAESGCM_NoAuth');

  expect(await check()).toBe('failed');
});

it('fails when the item is missing', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await check()).toBe('failed');
});

it("fails when the last check's value comes back", async () => {
  await check();
  getGenericPassword.mockResolvedValue(await getGenericPassword());

  expect(await check()).toBe('failed');
});

it('tells when the device has no passcode', async () => {
  isPasscodeAuthAvailable.mockResolvedValue(false);

  expect(await check()).toBe('noPasscode');
});

it.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_PASSCODE_NOT_SET', 'noPasscode'],
  ['E_BIOMETRIC_LOCKOUT', 'failed'],
])('takes %s for %s', async (code, outcome) => {
  getGenericPassword.mockRejectedValue({code});

  expect(await check()).toBe(outcome);
});

it('asks again once the app is active when it asked too early', async () => {
  AppState.currentState = 'inactive';
  getGenericPassword.mockRejectedValueOnce(notOnScreen);
  const outcome = check();
  await new Promise(setImmediate);

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(await outcome).toBe('passed');
});

it('gives up when it may not ask even then', async () => {
  getGenericPassword.mockRejectedValue(notOnScreen);

  expect(await check()).toBe('failed');
});

it('shows one prompt for two checks at once', async () => {
  await Promise.all([check(), check()]);

  expect(getGenericPassword).toHaveBeenCalledTimes(1);
});

it.each([
  ['E_INTERNAL_ERROR', 1],
  ['E_AUTH_CANCELED', 0],
])('logs %s %i times', async (code, times) => {
  getGenericPassword.mockRejectedValue({code});

  await check();

  expect(logger.error).toHaveBeenCalledTimes(times);
});
