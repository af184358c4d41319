import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Chip,
  createThemedStyles,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useAnnouncement,
  useWindowLayout,
} from '../../design-system';
import type { Lineup } from '../../domain/lineup/schema';
import { formatSubstitution, getLastSubstitution } from '../../domain/lineup/substitutions';
import { formatClock } from '../../domain/match/clock';
import type { Player } from '../../domain/squad/schema';
import type { Selection, Substitutions } from './useSubstitutions';

interface SubstitutionBarProps {
  lineup: Lineup;
  /** Offered as a shortcut, because the bench may be scrolled out of view. */
  nextOnPlayer: Player | null;
  substitutions: Substitutions;
}

function getMessage(lineup: Lineup, selection: Selection | null): string {
  if (selection !== null) {
    return `Tap who comes ${selection.isOnPitch ? 'on' : 'off'} for ${selection.player.name}`;
  }
  const lastSubstitution = getLastSubstitution(lineup);
  return lastSubstitution === null
    ? 'Tap two players to swap them'
    : `${formatSubstitution(lineup, lastSubstitution)} · ${formatClock(lastSubstitution.elapsedMs)}`;
}

/** Says what the next tap does, or shows the last substitution with Undo. */
export function SubstitutionBar({
  lineup,
  nextOnPlayer,
  substitutions,
}: SubstitutionBarProps): ReactElement {
  const styles = useStyles();
  const { isLandscape } = useWindowLayout();
  const { selection } = substitutions;
  const message = getMessage(lineup, selection);
  const canUndo = selection === null && lineup.substitutions.length > 0;
  const isWithdrawn = lineup.withdrawnIds?.some(id => id === selection?.player.id) ?? false;

  useAnnouncement(message);

  return (
    <View style={[styles.container, isLandscape && styles.landscapeContainer]}>
      {selection !== null && (
        <View style={[styles.options, isLandscape && styles.landscapeOptions]}>
          {selection.isOnPitch && nextOnPlayer !== null && (
            <Chip
              label={nextOnPlayer.name}
              accessibleName={`Bring on ${nextOnPlayer.name}`}
              icon="substitution"
              style={styles.nextOnOption}
              onPress={() => substitutions.pressPlayer(nextOnPlayer)}
            />
          )}
          <Chip
            label={selection.isOnPitch ? 'No one comes on' : 'No one comes off'}
            onPress={substitutions.substituteSelectionAlone}
          />
          {!selection.isOnPitch && (
            <Chip
              label={isWithdrawn ? 'Back to the bench' : 'Done for today'}
              onPress={() => substitutions.setSelectionWithdrawn(!isWithdrawn)}
            />
          )}
        </View>
      )}
      <View style={[styles.panel, isLandscape && styles.landscapePanel]}>
        <Text
          variant="bodyStrong"
          color="onScorePanel"
          align={canUndo ? 'left' : 'center'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.message}
        >
          {message}
        </Text>
        {canUndo && (
          <Touchable
            aria-label="Undo"
            style={styles.undo}
            onPress={substitutions.undoLastSubstitution}
          >
            <Icon name="undo" color="highlight" size={20} />
            <Text variant="button" color="highlight">
              Undo
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { gap: spacing.sm },
  // The options are on the left, so that a double tap on one cannot reach Undo.
  landscapeContainer: { flexDirection: 'row', alignItems: 'center' },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  landscapeOptions: { maxWidth: '55%' },
  nextOnOption: { maxWidth: 132 },
  panel: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.scorePanel,
  },
  landscapePanel: { flex: 1 },
  message: { flex: 1, paddingVertical: spacing.xs },
  undo: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
