import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, spacing, Text } from '../../../design-system';
import { formatCount } from '../../../domain/text/text';
import type { Backup } from '../../../state/backupActions';

interface BackupCardProps {
  fileName: string;
  /** For example the size or the date of the file. */
  detail: string;
  backup: Backup;
}

/** A backup file and the number of records in it. */
export function BackupCard({ fileName, detail, backup }: BackupCardProps): ReactElement {
  const totals = [
    { singular: 'tactic', plural: 'tactics', count: backup.tactics.length },
    { singular: 'match', plural: 'matches', count: backup.matches.length },
    { singular: 'player', plural: 'players', count: backup.squad?.players.length ?? 0 },
  ];
  return (
    <Card background="scorePanel" style={styles.card} contentStyle={styles.content}>
      <View style={styles.fileRow}>
        <Icon name="file" color="onScorePanel" />
        <View style={styles.fill}>
          <Text variant="control" color="onScorePanel" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="caption" color="onScorePanelSubdued">
            {detail}
          </Text>
        </View>
      </View>
      <View style={styles.totals}>
        {totals.map(({ singular, plural, count }) => (
          <View
            key={plural}
            accessible
            role="group"
            aria-label={formatCount(count, singular, plural)}
            style={styles.fill}
          >
            <Text variant="number" color="highlight" align="center" style={styles.count}>
              {count}
            </Text>
            <Text
              variant="label"
              color="onScorePanelSubdued"
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {count === 1 ? singular : plural}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.xs },
  content: { padding: spacing.md, gap: spacing.xs },
  fileRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  totals: { flexDirection: 'row' },
  fill: { flex: 1 },
  count: { fontSize: 36 },
});
