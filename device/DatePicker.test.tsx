import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DatePicker} from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const props = {
  day: '2027-03-12',
  label: 'Data ważności',
  doneLabel: 'Gotowe',
  localeTag: 'pl',
  onPick: jest.fn(),
  onClose: jest.fn(),
};

const showOn = platform => {
  jest.clearAllMocks();
  Platform.OS = platform;
  render(<DatePicker {...props} />);
};

describe('on iOS', () => {
  const wheel = () => DateTimePicker.mock.lastCall[0];
  const turnTo = date => act(() => wheel().onValueChange({}, date));
  const confirm = () =>
    fireEvent.press(screen.getByRole('button', {name: 'Gotowe'}));

  beforeEach(() => showOn('ios'));

  it("is a wheel in the app's language", () => {
    expect(wheel()).toMatchObject({display: 'spinner', locale: 'pl'});
  });

  it('starts at local noon', () => {
    expect(wheel().value).toEqual(new Date(2027, 2, 12, 12));
  });

  it('picks the starting day when confirmed unmoved', () => {
    confirm();

    expect(props.onPick).toHaveBeenCalledWith('2027-03-12');
  });

  it.each([0, 23])(
    'picks the local day as soon as it is turned to %i:30',
    hour => {
      turnTo(new Date(2030, 0, 1, hour, 30));

      expect(props.onPick).toHaveBeenLastCalledWith('2030-01-01');
    },
  );

  it('closes when confirmed', () => {
    confirm();

    expect(props.onClose).toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => showOn('android'));

  it('starts at local noon', () => {
    expect(dialog().value).toEqual(new Date(2027, 2, 12, 12));
  });

  it('picks the local day and closes', () => {
    dialog().onValueChange({}, new Date(2030, 0, 1, 0, 30));

    expect(props.onPick).toHaveBeenCalledWith('2030-01-01');
    expect(props.onClose).toHaveBeenCalled();
  });

  it('closes without a day when dismissed', () => {
    dialog().onDismiss();

    expect(props.onPick).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalled();
  });

  it('does not start over when its form renders again', () => {
    screen.rerender(<DatePicker {...props} onPick={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('takes the dialog with it when it is unmounted', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
