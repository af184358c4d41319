import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  NumberField,
  SaveButton,
  SegmentedControl,
  Sheet,
  spacing,
  Text,
} from '../../design-system';
import { PERIOD_LENGTH_MINUTES_RANGE } from '../../domain/match/schema';
import { parseInteger } from '../../domain/text/fields';
import { useSettingsStore } from '../../state/hooks';
import { useCurrentMatch } from '../shared/match/useCurrentMatch';

const COMMON_HALF_LENGTH_SEGMENTS = [20, 25, 30, 35, 40, 45].map(minutes => ({
  value: minutes,
  label: String(minutes),
}));

/** Sets the half lengths of the current match and remembers them for new matches. */
export function PeriodLengthSheet({ onClose }: { onClose(): void }): ReactElement {
  const { match, editMatch } = useCurrentMatch();
  const updateSettings = useSettingsStore(state => state.updateRecord);
  const [halfInput, setHalfInput] = useState(String(match.halfLengthMinutes));
  const [extraTimeInput, setExtraTimeInput] = useState(String(match.extraTimeLengthMinutes));
  const half = parseInteger(halfInput, PERIOD_LENGTH_MINUTES_RANGE);
  const extraTime = parseInteger(extraTimeInput, PERIOD_LENGTH_MINUTES_RANGE);
  const isValid = half.error === null && extraTime.error === null;
  const isEdited =
    half.value !== match.halfLengthMinutes || extraTime.value !== match.extraTimeLengthMinutes;

  function saveLengths(): void {
    if (isValid && isEdited) {
      const lengths = { halfLengthMinutes: half.value, extraTimeLengthMinutes: extraTime.value };
      editMatch(current => ({ ...current, ...lengths }));
      updateSettings(lengths);
    }
    onClose();
  }

  return (
    <Sheet
      title="Half length"
      hasUnsavedInput={isEdited}
      onClose={onClose}
      footer={
        <SaveButton
          isDisabled={!isValid}
          style={styles.fill}
          testID="half-length-save"
          onPress={saveLengths}
        />
      }
    >
      <NumberField
        label="Minutes in each half"
        value={halfInput}
        error={half.error}
        testID="half-length-input"
        onChangeText={setHalfInput}
      />
      <SegmentedControl
        label="Common half lengths"
        segments={COMMON_HALF_LENGTH_SEGMENTS}
        value={half.value}
        style={styles.presets}
        onChange={minutes => setHalfInput(String(minutes))}
      />
      <NumberField
        label="Minutes in each half of extra time"
        value={extraTimeInput}
        error={extraTime.error}
        testID="extra-time-length-input"
        onChangeText={setExtraTimeInput}
      />
      <Text variant="caption" color="textSubdued">
        Remembered for your next match.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { gap: spacing.xs },
  fill: { flex: 1 },
});
