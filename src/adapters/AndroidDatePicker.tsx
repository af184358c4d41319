import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../services/types';

/** Shows the system's date dialog while mounted. A re-render does not reopen it. */
export function AndroidDatePicker({ value, onSelect, onDismiss }: DatePickerProps): null {
  const selectDate = useEffectEvent(onSelect);
  const dismissDialog = useEffectEvent(onDismiss);
  const getInitialValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialValue(),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissDialog(),
      onError: () => dismissDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
