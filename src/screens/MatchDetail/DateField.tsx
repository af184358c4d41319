import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Field, Icon, spacing, Text, Touchable, useFieldBoxStyle } from '../../design-system';
import { formatDate, replaceCalendarDay } from '../../domain/history/dates';
import { useServices } from '../../services/ServicesContext';
import type { MatchForm } from './useMatchForm';

interface DateFieldProps {
  form: MatchForm;
  style?: StyleProp<ViewStyle>;
}

export function DateField({ form, style }: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const playedAt = form.inputs.playedAt ?? form.editedMatch.playedAt;
  const error = form.errors.playedAt;
  const boxStyle = useFieldBoxStyle({ error });

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectDay(day: Date): void {
    setIsPickerOpen(false);
    form.setInput('playedAt', replaceCalendarDay(playedAt, day));
  }

  return (
    <Field label="Date" error={error} style={style}>
      <Touchable
        aria-label={`Date, ${formatDate(playedAt)}`}
        style={[boxStyle, styles.box]}
        testID="match-date"
        onPress={openPicker}
      >
        <Icon name="calendar" size={20} />
        <Text variant="bodyStrong" style={styles.date}>
          {formatDate(playedAt)}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          title="Match date"
          value={new Date(playedAt)}
          onSelect={selectDay}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, paddingHorizontal: spacing.md },
  date: { flexShrink: 1 },
});
