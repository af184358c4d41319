import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Sheet, useTheme, useWindowLayout } from '../design-system';
import type { DatePickerProps } from '../services/types';

/** Shows UIDatePicker in a sheet. It reports every change, so only Done confirms the selection. */
export function IosDatePicker({
  title,
  value,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { isLandscape, isTablet } = useWindowLayout();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" style={styles.button} onPress={() => onSelect(selectedDate)} />}
    >
      <DateTimePicker
        testID="date-picker"
        mode="date"
        // The inline calendar is taller than the sheet of a phone in landscape.
        display={isLandscape && !isTablet ? 'spinner' : 'inline'}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  picker: { alignSelf: 'center' },
});
