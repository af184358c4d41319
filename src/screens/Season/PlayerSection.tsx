import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingState, SectionLabel, spacing, Text } from '../../design-system';
import type { SquadResult } from '../../domain/season/results';
import { PlayerTable } from './PlayerTable';
import { usePlayerStats } from './usePlayerStats';

export function PlayerSection({ results }: { results: SquadResult[] }): ReactElement {
  const playerStats = usePlayerStats(results);
  if (playerStats === null) {
    return <LoadingState label="Adding up the season" />;
  }

  const hasPlayers = playerStats.length > 0;
  return (
    <View style={styles.section}>
      <SectionLabel>Players</SectionLabel>
      {hasPlayers && <PlayerTable playerStats={playerStats} />}
      <Text variant="caption" color="textSubdued">
        {hasPlayers
          ? 'Minutes come from the line-up on Match Day, goals and assists from the timeline.'
          : 'Add players in Squad to follow their minutes, goals and assists.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
