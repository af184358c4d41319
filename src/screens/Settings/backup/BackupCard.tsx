import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, spacing, Text } from '../../../design-system';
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
    { label: 'Tactics', count: backup.tactics.length },
    { label: 'Matches', count: backup.matches.length },
    { label: 'Players', count: backup.squad?.players.length ?? 0 },
  ];
  return (
    <Card background="scorePanel" style={styles.card} contentStyle={styles.content}>
      <View style={styles.fileRow}>
        <Icon name="file" color="onScorePanel" />
        <View style={styles.fill}>
          <Text variant="control" color="onScorePanel" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="caption" color="onScorePanelSubdued">
            {detail}
          </Text>
        </View>
      </View>
      <View style={styles.totals}>
        {totals.map(({ label, count }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${count}`}
            style={styles.fill}
          >
            <Text variant="number" color="highlight" align="center" style={styles.count}>
              {count}
            </Text>
            <Text variant="label" color="onScorePanelSubdued" align="center" numberOfLines={1}>
              {label}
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
