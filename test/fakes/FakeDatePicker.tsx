import { View } from 'react-native';
import type { DatePickerProps } from '../../src/services/types';

/** Select a date with fireEvent(screen.getByTestId('date-picker'), 'select', date). */
export function FakeDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}
