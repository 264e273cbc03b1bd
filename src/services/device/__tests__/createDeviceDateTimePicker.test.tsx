import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../../DateTimePicker';
import { createDeviceDateTimePicker } from '../createDeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function createProps(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  return {
    mode: 'date',
    value: '2027-03-28',
    uses24HourClock: true,
    colorScheme: 'light',
    accentColor: 'orange',
    textColor: 'black',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
}

function renderPicker(platform: 'ios' | 'android', props: DateTimePickerProps) {
  jest.replaceProperty(Platform, 'OS', platform);
  const { Picker } = createDeviceDateTimePicker();
  render(<Picker {...props} />);
  return Picker;
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

afterEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  it('shows a time in UTC, where no hour is skipped', () => {
    renderPicker('ios', createProps({ mode: 'time', value: '02:30' }));
    expect(screen.UNSAFE_getByType(NativeDateTimePicker).props).toMatchObject({
      value: new Date('2000-01-01T02:30:00Z'),
      timeZoneName: 'UTC',
    });
  });

  it.each([
    ['date', '2027-03-28', '2027-12-31'],
    ['time', '12:00', '23:45'],
  ] as const)('reports the picked %s', (mode, value, expectedValue) => {
    const props = createProps({ mode, value });
    renderPicker('ios', props);
    const picker = screen.UNSAFE_getByType(NativeDateTimePicker);
    fireEvent(picker, 'valueChange', CHANGE_EVENT, new Date('2027-12-31T23:45:00Z'));
    expect(props.onChange).toHaveBeenCalledWith(expectedValue);
  });
});

describe('on Android', () => {
  it('does not open the dialog again when its callbacks change', () => {
    const Picker = renderPicker('android', createProps());
    screen.rerender(<Picker {...createProps()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the picked date to the latest callback', () => {
    const Picker = renderPicker('android', createProps());
    const latestProps = createProps();
    screen.rerender(<Picker {...latestProps} />);
    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, new Date('2027-04-02T00:00:00Z'));
    expect(latestProps.onChange).toHaveBeenCalledWith('2027-04-02');
  });

  it('reports a dismissal', () => {
    const props = createProps();
    renderPicker('android', props);
    getDialogOptions()?.onDismiss?.();
    expect(props.onDismiss).toHaveBeenCalled();
  });

  it('closes the dialog when it unmounts', () => {
    renderPicker('android', createProps());
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
