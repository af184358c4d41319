import { fireEvent, render, screen } from '@testing-library/react-native';
import { DialogProvider, OverlayHost } from '../../design-system';
import { IosDatePicker } from '../IosDatePicker';

const INITIAL_DATE = new Date(2027, 0, 9, 10, 30);
const SELECTED_DATE = new Date(2027, 0, 2, 10, 30);

function renderPicker() {
  const callbacks = { onSelect: jest.fn(), onDismiss: jest.fn() };
  render(
    <OverlayHost>
      <DialogProvider>
        <IosDatePicker title="Date" value={INITIAL_DATE} {...callbacks} />
      </DialogProvider>
    </OverlayHost>,
  );
  return callbacks;
}

function changeDate(date: Date) {
  fireEvent(screen.getByTestId('date-picker'), 'change', {
    nativeEvent: { timestamp: date.getTime(), utcOffset: 0 },
  });
}

beforeEach(() => jest.useFakeTimers());

it('passes the changed date to onSelect on Done', () => {
  const { onSelect } = renderPicker();
  changeDate(SELECTED_DATE);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([[SELECTED_DATE]]);
});

it('passes the initial date to onSelect on Done without a change', () => {
  const { onSelect } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect).toHaveBeenCalledWith(INITIAL_DATE);
});

it('discards the change when the sheet is closed', () => {
  const { onSelect, onDismiss } = renderPicker();
  changeDate(SELECTED_DATE);

  fireEvent.press(screen.getByTestId('sheet-close'));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});
