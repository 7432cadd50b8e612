import {BackHandler} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {barColors} from '../../app/bars';
import {createNavigator} from './navigator';

jest.mock('react-native-navigation', () => {
  const events = {
    registerAppLaunchedListener: jest.fn(),
    registerNavigationButtonPressedListener: jest.fn(),
  };
  return {
    OptionsModalPresentationStyle: {fullScreen: 'fullScreen'},
    Navigation: {
      events: () => events,
      setDefaultOptions: jest.fn(),
      mergeOptions: jest.fn(),
      showModal: jest.fn(),
      dismissModal: jest.fn(),
    },
  };
});

const {registerAppLaunchedListener, registerNavigationButtonPressedListener} =
  Navigation.events();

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
