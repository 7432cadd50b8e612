import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {Dimensions, View} from 'react-native';
import {startApp} from '../app/startApp';
import {createNavigator} from '../device/navigation/navigator';
import {startingWith} from '../scripts/startingWith';
import {aLogbook} from './builders';
import {createFakes} from './fakes';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from './navigationMock';
import {settle} from './openStore';

// The preset's own window has twice the usual text size.
Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});

/** Does something outside React, and waits for all that follows from it. */
export const happen = async (event = () => {}) => {
  await act(async () => {
    event();
    await settle();
  });
  await act(settle);
};

const nativeViewsFor = ({images}) => ({
  DatePicker: props => <View testID="date-picker" {...props} />,
  PdfView: props => <View testID="pdf-view" {...props} />,
  Camera: ({ref, ...props}) => {
    useImperativeHandle(ref, () => ({capture: images.takePhoto}));
    return <View testID="camera" {...props} />;
  },
});

/** Starts the real app, through the real navigator, on the library's own mock. */
export const launchOn = async fakes => {
  mockNativeComponents();
  startApp({
    services: fakes,
    nativeViews: nativeViewsFor(fakes),
    navigator: createNavigator(icon => ({uri: icon})),
  });
  // The mock keeps the last launch's screens until the new root is set.
  await settle();
  render(<ApplicationMock entryPoint={() => {}} />);
  await happen();
  return fakes;
};

/** Starts the app past onboarding, with these records stored. */
export const launch = (records = {}, options = {}) =>
  launchOn(createFakes({logbook: aLogbook(records), ...options}));

export const quit = () => screen.unmount();

/** Hidden tabs stay mounted, so queries go to the one screen in view. */
export const shown = () => within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));

export const control = (role, label) =>
  shown().getByRole(role, {name: startingWith(label)});

export const hasControl = (role, label) =>
  shown().queryAllByRole(role, {name: startingWith(label)}).length > 0;

export const field = label =>
  shown().getByLabelText(new RegExp(`^${label}(, required)?$`));

export const tap = (label, role = 'button') =>
  happen(() => fireEvent.press(control(role, label)));

export const choose = label => tap(label, 'radio');

export const toggle = label =>
  happen(() => {
    const toggled = control('switch', label);
    fireEvent(toggled, 'valueChange', !toggled.props.value);
  });

export const type = (label, text) =>
  happen(() => fireEvent.changeText(field(label), text));

export const pickDate = async (label, day) => {
  await tap(`Choose a date: ${label}`);
  await happen(() => {
    const {onPick, onClose} = shown().getByTestId('date-picker').props;
    onPick(day);
    onClose();
  });
};

export const openTab = name =>
  happen(() => fireEvent.press(shown().getByTestId(`tab.${name}`)));

export const stayAway = async ({system, clock}, milliseconds) => {
  await happen(system.goToBackground);
  await happen(() => {
    clock.move(milliseconds);
    system.comeToForeground();
  });
};

export const goBack = () =>
  happen(() => fireEvent.press(shown().getByTestId('back')));

export const sees = text => shown().queryAllByText(text).length > 0;

/** The titles of the alerts that were shown. */
export const alertsOn = ({dialogs}) =>
  dialogs.state.shown.map(({title}) => title);
