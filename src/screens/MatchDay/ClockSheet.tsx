import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Field, NumberField, SaveButton, Sheet, spacing, Text } from '../../design-system';
import {
  CLOCK_MINUTES_RANGE,
  CLOCK_SECONDS_RANGE,
  getElapsedMs,
  joinDuration,
  setElapsedMs,
  splitDuration,
} from '../../domain/match/clock';
import { getPeriod, PERIOD_NAMES } from '../../domain/match/periods';
import { PERIODS } from '../../domain/match/schema';
import { parseInteger } from '../../domain/text/fields';
import { useServices } from '../../services/ServicesContext';
import { useCurrentMatch } from '../shared/match/useCurrentMatch';

/** Corrects the elapsed time of the current match. */
export function ClockSheet({ onClose }: { onClose(): void }): ReactElement {
  const { clock } = useServices();
  const { match, editMatch } = useCurrentMatch();
  const [initialTime] = useState(() => splitDuration(getElapsedMs(match, clock.getNowMs())));
  const [minutesInput, setMinutesInput] = useState(String(initialTime.minutes));
  const [secondsInput, setSecondsInput] = useState(String(initialTime.seconds).padStart(2, '0'));
  const [correctedPeriod, setCorrectedPeriod] = useState(getPeriod(match));
  const minutes = parseInteger(minutesInput, CLOCK_MINUTES_RANGE);
  const seconds = parseInteger(secondsInput, CLOCK_SECONDS_RANGE);
  const isValid = minutes.error === null && seconds.error === null;
  const isEdited = minutes.value !== initialTime.minutes || seconds.value !== initialTime.seconds;
  const playedPeriods = PERIODS.filter(
    period => period === getPeriod(match) || match.periodElapsedMs[period] > 0,
  );

  function saveTime(): void {
    // Saving the unedited time would discard the seconds that ran while the sheet was open.
    if (isValid && isEdited) {
      const elapsedMs = joinDuration(minutes.value, seconds.value);
      editMatch((current, nowMs) => setElapsedMs(current, elapsedMs, nowMs, correctedPeriod));
    }
    onClose();
  }

  return (
    <Sheet
      title="Correct the clock"
      hasUnsavedInput={isEdited}
      onClose={onClose}
      footer={
        <SaveButton
          isDisabled={!isValid}
          style={styles.fill}
          testID="clock-save"
          onPress={saveTime}
        />
      }
    >
      <View style={styles.row}>
        <NumberField
          label="Minutes"
          value={minutesInput}
          error={minutes.error}
          style={styles.fill}
          testID="clock-minutes-input"
          onChangeText={setMinutesInput}
        />
        <NumberField
          label="Seconds"
          value={secondsInput}
          error={seconds.error}
          style={styles.fill}
          testID="clock-seconds-input"
          onChangeText={setSecondsInput}
        />
      </View>
      {playedPeriods.length > 1 && (
        <Field label="Which half was mistimed?">
          <View role="radiogroup" aria-label="Mistimed half" style={styles.periods}>
            {playedPeriods.map(period => (
              <Chip
                key={period}
                role="radio"
                label={PERIOD_NAMES[period]}
                isSelected={period === correctedPeriod}
                onPress={() => setCorrectedPeriod(period)}
              />
            ))}
          </View>
        </Field>
      )}
      <Text variant="caption" color="textSubdued">
        For a late start or a forgotten pause. Goals and cards keep their minutes.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  periods: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  fill: { flex: 1 },
});
