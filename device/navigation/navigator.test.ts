import {BackHandler} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {barColors} from '../../app/bars';
import {logger} from '../logger';
import {createNavigator} from './navigator';

jest.mock('react-native-navigation', () => {
  const events = {
    registerAppLaunchedListener: jest.fn(),
    registerModalDismissedListener: jest.fn(),
    registerNavigationButtonPressedListener: jest.fn(),
  };
  return {
    OptionsModalPresentationStyle: {
      fullScreen: 'fullScreen',
      overFullScreen: 'overFullScreen',
    },
    Navigation: {
      events: () => events,
      setDefaultOptions: jest.fn(),
      mergeOptions: jest.fn(),
      showModal: jest.fn(),
      dismissModal: jest.fn(),
      dismissAllModals: jest.fn(),
      setRoot: jest.fn(),
      push: jest.fn(),
      pop: jest.fn(),
      popToRoot: jest.fn(),
    },
  };
});
jest.mock('../logger');

const {
  registerAppLaunchedListener,
  registerModalDismissedListener,
  registerNavigationButtonPressedListener,
} = Navigation.events();

let navigator;

const isBackSwallowed = () => BackHandler.addEventListener.mock.lastCall[1]();

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(BackHandler, 'addEventListener');
  navigator = createNavigator(icon => ({uri: icon}));
});

it('attaches tabs in the one mode that makes no window', () => {
  navigator.setColors(barColors);

  expect(
    Navigation.setDefaultOptions.mock.lastCall[0].bottomTabs.tabsAttachMode,
  ).toBe('onSwitchToTab');
});

it('shows the lock as a full-screen modal that no swipe or Back dismisses', async () => {
  await navigator.setLocked(true);

  expect(Navigation.showModal.mock.lastCall[0].component.options).toMatchObject(
    {
      modalPresentationStyle: 'fullScreen',
      modal: {swipeToDismiss: false},
      hardwareBackButton: {dismissModalOnPress: false},
    },
  );
});

it('swallows Android’s Back while locked', async () => {
  await navigator.setLocked(true);

  expect(isBackSwallowed()).toBe(true);
});

it('lets Back through again once unlocked', async () => {
  await navigator.setLocked(true);

  await navigator.setLocked(false);

  expect(isBackSwallowed()).toBe(false);
});

it('shows the lock anew after Android has re-created the activity', async () => {
  navigator.onLaunch(() => {});
  await navigator.setLocked(true);

  registerAppLaunchedListener.mock.lastCall[0]();
  await navigator.setLocked(true);

  expect(Navigation.showModal).toHaveBeenCalledTimes(2);
});

it('makes Back in a form press its Cancel', () => {
  const onPress = jest.fn();
  navigator.setTopBar('form', {
    title: 'Profile',
    left: {label: 'Cancel', onPress},
  });

  registerNavigationButtonPressedListener.mock.lastCall[0]({
    componentId: 'form',
    buttonId: 'RNN.hardwareBackButton',
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('keeps the root in the window beneath a modal, as buying on iOS 18.2 needs', async () => {
  await navigator.present({screen: 'Pro'});

  expect(
    Navigation.showModal.mock.lastCall[0].stack.options.modalPresentationStyle,
  ).toBe('overFullScreen');
});

it('pushes nothing onto a modal whose stack was reported as dismissed', async () => {
  await navigator.present({screen: 'Profile'});
  const {stack} = Navigation.showModal.mock.lastCall[0];
  registerModalDismissedListener.mock.lastCall[0]({componentId: stack.id});

  await navigator.reveal('Documents', {screen: 'DocumentDetail'});

  expect(Navigation.push.mock.lastCall[0]).toBe('stack.Documents');
});

it('leaves a system sheet alone when there is no modal to close', async () => {
  await navigator.closeModals();

  expect(Navigation.dismissAllModals).not.toHaveBeenCalled();
});

describe('a command that the library never settles', () => {
  const route = {screen: 'Profile'};

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    ['setRoot', () => navigator.showRootScreen(route)],
    ['push', () => navigator.push('gone', route)],
    ['pop', () => navigator.close('gone')],
    ['popToRoot', () => navigator.reveal('Documents', route)],
    ['showModal', () => navigator.present(route)],
    [
      'dismissModal',
      () => navigator.setLocked(true).then(() => navigator.setLocked(false)),
    ],
    [
      'dismissAllModals',
      () => navigator.present(route).then(navigator.closeModals),
    ],
  ])('is logged and given up after five seconds: %s', async (name, run) => {
    Navigation[name].mockReturnValueOnce(new Promise(() => {}));
    const onSettled = jest.fn();
    run().then(onSettled);

    await jest.advanceTimersByTimeAsync(5000);

    expect(onSettled).toHaveBeenCalled();
    expect(logger.error).toHaveBeenCalledTimes(1);
  });
});
