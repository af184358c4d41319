import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PlayerLine } from '../../components/squad/PlayerLine';
import { useHasLargeText } from '../../components/squad/useHasLargeText';
import {
  CheckMark,
  createThemedStyles,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../design-system';
import type { Attendance, TeamSheetEntry } from '../../domain/lineup/teamSheet';
import type { Team } from '../../domain/shared/schema';

const ATTENDANCE_LABELS: Record<Attendance, string> = {
  starter: 'Starts',
  bench: 'Bench',
  absent: 'Absent',
};

interface TeamSheetRowProps {
  entry: TeamSheetEntry;
  team: Team | undefined;
  onChange(attendance: Attendance): void;
}

/** The checkbox sets whether the player is here; the rest of the row, whether they start. */
export function TeamSheetRow({ entry, team, onChange }: TeamSheetRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { player, attendance } = entry;
  const isPresent = attendance !== 'absent';
  const isStarter = attendance === 'starter';
  const pill = (
    <View style={[styles.pill, isStarter && styles.starterPill]}>
      <Text variant="label" color={isStarter ? 'onPrimary' : 'textSubdued'} align="center">
        {ATTENDANCE_LABELS[attendance]}
      </Text>
    </View>
  );
  return (
    <View style={[styles.row, !isPresent && styles.absentRow]}>
      <Touchable
        role="checkbox"
        aria-label={`${player.name} is here`}
        aria-checked={isPresent}
        style={styles.checkbox}
        onPress={() => onChange(isPresent ? 'absent' : 'bench')}
      >
        <CheckMark isChecked={isPresent} />
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={`${player.name} starts`}
        aria-checked={isStarter}
        style={styles.player}
        onPress={() => onChange(isStarter ? 'bench' : 'starter')}
      >
        <PlayerLine player={player} team={team} badge={hasLargeText && pill}>
          {!hasLargeText && pill}
        </PlayerLine>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row' },
  absentRow: { backgroundColor: colors.surfaceMuted },
  checkbox: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: 6 },
  player: { flex: 1 },
  pill: {
    minWidth: 70,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    borderRadius: radii.pill,
  },
  starterPill: { borderColor: colors.outline, backgroundColor: colors.primary },
}));
