import { act, render } from '@testing-library/react-native';
import { AndroidDatePicker } from '../AndroidDatePicker';
import { createNativeError } from './support/devices';

// Jest resolves the iOS files by default.
jest.mock('@react-native-community/datetimepicker/src/DateTimePickerAndroid', () =>
  jest.requireActual('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'),
);
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
  __esModule: true,
  default: {
    date: jest.requireActual('@react-native-community/datetimepicker/src/datepicker.android')
      .default,
  },
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: jest.fn(),
  dismiss: jest.fn(),
}));

const nativeModule = jest.requireMock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
);
const INITIAL_DATE = new Date(2027, 0, 9, 10, 30);
const SELECTED_DATE = new Date(2027, 0, 2, 10, 30);
const SELECTION = { action: 'dateSetAction', timestamp: SELECTED_DATE.getTime(), utcOffset: 0 };

function createProps() {
  return {
    title: 'Date',
    value: new Date(INITIAL_DATE),
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
}

function flushPromises() {
  return act(async () => {});
}

beforeEach(() => {
  nativeModule.open.mockReset().mockReturnValue(new Promise(() => {}));
  nativeModule.dismiss.mockReset();
});

it('opens the dialog at the given date', () => {
  render(<AndroidDatePicker {...createProps()} />);

  expect(nativeModule.open.mock.calls[0][0].value).toBe(INITIAL_DATE.getTime());
});

it('does not reopen the dialog on a re-render', () => {
  const { rerender } = render(<AndroidDatePicker {...createProps()} />);

  rerender(<AndroidDatePicker {...createProps()} />);

  expect(nativeModule.open).toHaveBeenCalledTimes(1);
});

it('passes the selected date to the latest onSelect', async () => {
  nativeModule.open.mockResolvedValue(SELECTION);
  const latestProps = createProps();
  const { rerender } = render(<AndroidDatePicker {...createProps()} />);

  rerender(<AndroidDatePicker {...latestProps} />);
  await flushPromises();

  expect(latestProps.onSelect).toHaveBeenCalledWith(SELECTED_DATE);
});

it('calls onDismiss if the dialog is cancelled', async () => {
  nativeModule.open.mockResolvedValue({ action: 'dismissedAction' });
  const props = createProps();

  render(<AndroidDatePicker {...props} />);
  await flushPromises();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

it('calls onDismiss if the dialog cannot open', async () => {
  nativeModule.open.mockRejectedValue(createNativeError('E_NO_ACTIVITY'));
  const props = createProps();

  render(<AndroidDatePicker {...props} />);
  await flushPromises();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  const { unmount } = render(<AndroidDatePicker {...createProps()} />);
  nativeModule.dismiss.mockClear();

  unmount();

  expect(nativeModule.dismiss).toHaveBeenCalledTimes(1);
});
