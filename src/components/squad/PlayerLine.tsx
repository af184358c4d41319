import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Text, useWindowLayout } from '../../design-system';
import type { Team } from '../../domain/shared/schema';
import type { PlayerDetails } from '../../domain/squad/playerForm';
import { ShirtNumber } from './ShirtNumber';

interface PlayerLineProps {
  player: PlayerDetails;
  team?: Team;
  /** Drawn after the name, or beneath it if there is no room. */
  badge?: ReactNode;
  /** Drawn at the right edge. */
  children?: ReactNode;
}

/** The content of a player's row in a ListGroup. */
export function PlayerLine({ player, team, badge, children }: PlayerLineProps): ReactElement {
  const { isNarrow, isTablet } = useWindowLayout();
  return (
    <View style={[styles.line, isNarrow && styles.narrowLine, isTablet && styles.tabletLine]}>
      <ShirtNumber number={player.number} team={team} size={isTablet ? 38 : 30} />
      <View style={styles.identity}>
        <Text
          variant="bodyStrong"
          align="left"
          numberOfLines={2}
          style={[styles.name, isNarrow && styles.narrowName, isTablet && styles.tabletName]}
        >
          {player.name}
        </Text>
        {badge}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  narrowLine: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  tabletLine: { minHeight: 66, gap: spacing.lg, paddingHorizontal: spacing.lg },
  identity: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  narrowName: { fontSize: 15 },
  tabletName: { fontSize: 20 },
});
