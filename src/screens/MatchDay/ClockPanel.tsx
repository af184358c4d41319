import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, spacing } from '../../design-system';
import { selectPeriod } from '../../domain/match/clock';
import { getPeriod, getPeriodLengthMinutes } from '../../domain/match/periods';
import { useCurrentMatch } from '../shared/match/useCurrentMatch';
import { ClockActions } from './ClockActions';
import { ClockButton } from './ClockButton';
import { MatchMinuteBadge } from './MatchMinuteBadge';
import { PeriodSelector } from './PeriodSelector';
import type { MatchDayLayout } from './useMatchDayLayout';

interface ClockPanelProps {
  layout: MatchDayLayout;
  onPressClock(): void;
  onPressLengths(): void;
}

/** The clock with its status and half length, the half selector and the clock's actions. */
export function ClockPanel({
  layout,
  onPressClock,
  onPressLengths,
}: ClockPanelProps): ReactElement {
  const { match, editMatch } = useCurrentMatch();
  const isCentered = layout.arrangement === 'scoreboard';
  const lengthLabel = `2 × ${getPeriodLengthMinutes(match, getPeriod(match))} min`;
  return (
    <View style={[{ gap: layout.gap }, isCentered && styles.centeredPanel]}>
      <View style={isCentered ? styles.centeredDisplay : styles.display}>
        <ClockButton match={match} fontSize={layout.clockFontSize} onPress={onPressClock} />
        <View style={isCentered ? styles.centeredDetails : styles.details}>
          <MatchMinuteBadge match={match} />
          <Chip
            label={lengthLabel}
            accessibleName={`Half length: ${lengthLabel}`}
            testID="half-length"
            onPress={onPressLengths}
          />
        </View>
      </View>
      <PeriodSelector
        match={match}
        onChange={period => editMatch((current, nowMs) => selectPeriod(current, period, nowMs))}
      />
      <ClockActions layout={layout} />
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  details: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'center', gap: 2 },
  centeredPanel: { flexGrow: 1 },
  centeredDisplay: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  centeredDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
