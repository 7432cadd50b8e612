import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {Text} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {barColors} from '../../app/bars';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from '../../test/navigationMock';
import {createNavigator} from './navigator';

const SCREENS = ['Documents', 'DocumentDetail', 'Lock', 'Pro', 'Profile'];

const Host = ({route}) => <Text testID="name">{route.screen}</Text>;

const visible = () => within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
const visibleName = () => visible().getByTestId('name').props.children;

let navigator;

const present = name => act(() => navigator.present({screen: name}));
const lock = () => act(() => navigator.setLocked(true));
const reveal = () =>
  act(() => navigator.reveal('Documents', {screen: 'DocumentDetail'}));

// Like iOS when it closes a sheet beneath them, the mock sends no event for this.
const loseModals = () => act(async () => Navigation.dismissAllModals());

beforeEach(async () => {
  mockNativeComponents();
  navigator = createNavigator(icon => ({uri: icon}));
  SCREENS.forEach(name => navigator.register(name, Host));
  navigator.setColors(barColors);
  await navigator.showTabs([{screen: 'Documents', icon: 'idcard'}]);
  render(<ApplicationMock entryPoint={() => {}} />);
});

it('closes every modal at once', async () => {
  await present('Profile');
  await present('Pro');

  await act(() => navigator.closeModals());

  expect(visibleName()).toBe('Documents');
});

it('reveals a screen in the open modal, where Back returns to the draft', async () => {
  await present('Profile');
  await reveal();

  fireEvent.press(visible().getByTestId('back'));

  expect(visibleName()).toBe('Profile');
});

it('reveals a screen in its tab once the system has taken the modal away', async () => {
  await present('Profile');
  await loseModals();

  await reveal();

  expect(visibleName()).toBe('DocumentDetail');
});

it('shows the lock anew once the system has taken it away', async () => {
  await lock();
  await loseModals();

  await lock();

  expect(visibleName()).toBe('Lock');
});
