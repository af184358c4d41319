import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useElapsedMs } from '../../components/match/useElapsedMs';
import { MinutesList } from '../../components/squad/MinutesList';
import { SectionLabel, spacing } from '../../design-system';
import type { Match } from '../../domain/match/schema';

/** Each player's share of a running clock changes at its own second, but is shown in minutes. */
const REFRESH_INTERVAL_MS = 5_000;

/** Renders nothing for a match without a line-up. */
export function MinutesPlayed({ match }: { match: Match }): ReactElement | null {
  const elapsedMs = useElapsedMs(match, REFRESH_INTERVAL_MS);
  if (!match.lineup?.players.length) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionLabel>Minutes played</SectionLabel>
      <MinutesList lineup={match.lineup} elapsedMs={elapsedMs} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
