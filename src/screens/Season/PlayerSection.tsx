import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel, spacing, Text } from '../../design-system';
import { getPlayerStats } from '../../domain/season/playerStats';
import type { SquadResult } from '../../domain/season/results';
import { useSquadStore } from '../../state/hooks';
import { PlayerTable } from './PlayerTable';

export function PlayerSection({ results }: { results: SquadResult[] }): ReactElement | null {
  const players = useSquadStore(state => state.record.players);
  // Summing every line-up is the slowest work of the screen, so it runs in a later render.
  const deferredResults = useDeferredValue<SquadResult[] | null>(results, null);
  const playerStats = useMemo(
    () => deferredResults && getPlayerStats(deferredResults, players),
    [deferredResults, players],
  );
  if (playerStats === null) {
    return null;
  }

  return (
    <View style={styles.section}>
      <SectionLabel>Players</SectionLabel>
      {playerStats.length > 0 && <PlayerTable playerStats={playerStats} />}
      <Text variant="caption" color="textSubdued">
        Minutes come from the line-up on Match Day, goals and assists from the timeline.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
