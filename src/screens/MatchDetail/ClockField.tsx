import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useElapsedMs } from '../../components/match/useElapsedMs';
import { NumberField } from '../../design-system';
import { splitDuration } from '../../domain/match/clock';
import type { MatchForm } from './useMatchForm';

const LABELS = { minutes: 'Minutes', seconds: 'Seconds' };

interface ClockFieldProps {
  name: keyof typeof LABELS;
  form: MatchForm;
  style?: StyleProp<ViewStyle>;
}

/** One part of the elapsed time. It follows a running clock, except while focused or once edited. */
export function ClockField({ name, form, style }: ClockFieldProps): ReactElement {
  const clockText = String(splitDuration(useElapsedMs(form.editedMatch))[name]);
  const [textAtFocus, setTextAtFocus] = useState<string | null>(null);

  return (
    <NumberField
      label={LABELS[name]}
      value={form.inputs[name] ?? textAtFocus ?? clockText}
      error={form.errors[name]}
      style={style}
      onFocus={() => setTextAtFocus(clockText)}
      onBlur={() => setTextAtFocus(null)}
      onChangeText={text => form.setInput(name, text)}
    />
  );
}
