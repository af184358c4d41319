import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Button, fontFamilies, Sheet, useTheme } from '../../src/design-system';
import type { DatePickerProps } from '../../src/services/types';

export function BrowserDatePicker({
  title,
  value,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isoDay, setIsoDay] = useState(format(value, 'yyyy-MM-dd'));
  const style = {
    padding: 12,
    border: `2px solid ${colors.outline}`,
    borderRadius: 5,
    background: colors.surface,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: `17px ${fontFamilies.semiBold}`,
  };
  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        type="date"
        aria-label={title}
        data-testid="date-picker"
        value={isoDay}
        style={style}
        onChange={event => setIsoDay(event.target.value)}
      />
      <Button label="Done" isDisabled={isoDay === ''} onPress={() => onSelect(parseISO(isoDay))} />
    </Sheet>
  );
}
