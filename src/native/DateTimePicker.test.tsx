import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {DateTimePicker} from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));

const VALUE = new Date('2027-01-12T09:00:00Z');
const MAXIMUM_DATE = new Date('2027-01-12T12:00:00Z');
const SELECTED_VALUE = new Date('2027-01-12T10:30:00Z');
const CHANGE_EVENT = {
  nativeEvent: {timestamp: SELECTED_VALUE.getTime(), utcOffset: 0},
};

const props = {
  mode: 'time' as const,
  value: VALUE,
  maximumDate: MAXIMUM_DATE,
  accessibilityLabel: 'Time',
  isDark: true,
  onChange: jest.fn(),
  onClose: jest.fn(),
};

describe('on iOS', () => {
  async function renderSpinner() {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await render(<DateTimePicker {...props} />);
    return jest.mocked(SystemDateTimePicker).mock.calls[0][0];
  }

  it('renders a spinner in the colour scheme of the app', async () => {
    expect(await renderSpinner()).toMatchObject({
      mode: 'time',
      value: VALUE,
      maximumDate: MAXIMUM_DATE,
      display: 'spinner',
      themeVariant: 'dark',
    });
  });

  it('reports a selection and stays open', async () => {
    (await renderSpinner()).onValueChange?.(CHANGE_EVENT, SELECTED_VALUE);

    expect(props.onChange).toHaveBeenCalledWith(SELECTED_VALUE);
    expect(props.onClose).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  async function openDialog() {
    jest.replaceProperty(Platform, 'OS', 'android');
    await render(<DateTimePicker {...props} />);
    return jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
  }

  it('opens a dialog in the clock format of the device', async () => {
    expect(await openDialog()).toMatchObject({
      mode: 'time',
      value: VALUE,
      maximumDate: MAXIMUM_DATE,
      is24Hour: true,
    });
  });

  it('reports a selection and closes', async () => {
    (await openDialog()).onValueChange?.(CHANGE_EVENT, SELECTED_VALUE);

    expect(props.onChange).toHaveBeenCalledWith(SELECTED_VALUE);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('closes without a selection when dismissed', async () => {
    (await openDialog()).onDismiss?.();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when a callback changes identity', async () => {
    await openDialog();

    await screen.rerender(<DateTimePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', async () => {
    await openDialog();

    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
