import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ListGroup, Notice, spacing, Text } from '../../../design-system';
import { formatDate } from '../../../domain/history/dates';
import type { Tactic } from '../../../domain/tactic/schema';
import { hasChanges } from '../../../state/backupActions';
import { BackupCard } from './BackupCard';
import { describeChanges, describeWarnings } from './describeRestore';
import { Outcome } from './Outcome';
import { TacticPreview } from './TacticPreview';
import type { RestoreReview } from './useRestore';

interface SummaryProps {
  review: RestoreReview;
}

/** Returns the tactic of a file that holds nothing else, or null. */
export function getSoleTactic({ backup }: RestoreReview): Tactic | null {
  const { tactics, matches, settings, squad } = backup;
  const isSole = tactics.length === 1 && matches.length === 0 && !settings && !squad;
  return isSole ? (tactics[0] ?? null) : null;
}

function Warnings({ review }: SummaryProps): ReactElement {
  const messages = describeWarnings(review.plan, review.skippedRecords);
  return (
    <>
      {messages.map(message => (
        <Notice key={message} message={message} />
      ))}
    </>
  );
}

function ChangeList({ review }: SummaryProps): ReactElement | null {
  const changes = describeChanges(review.backup, review.plan);
  if (changes.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {changes.map(({ icon, label, description }) => (
        <View key={label} accessible style={styles.change}>
          <Icon name={icon} size={20} />
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="textSubdued" align="right" style={styles.description}>
            {description}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}

function describeEffect(review: RestoreReview): string {
  const { plan, skippedRecords } = review;
  if (!getSoleTactic(review)) {
    if (hasChanges(plan)) {
      return 'Nothing on this device is deleted. Where both have an item, the newer one is kept.';
    }
    return skippedRecords.length > 0 || plan.players?.omittedPlayers.length
      ? 'Nothing else in this file is new.'
      : 'Everything in this file is already on this device.';
  }
  if (plan.tactics.updatedCount > 0) {
    return 'This replaces your older version. To keep both, duplicate yours first.';
  }
  return hasChanges(plan)
    ? 'This adds it to your tactics.'
    : 'You already have this tactic, or a newer version of it.';
}

/** What the picked file holds and what restoring it will change. */
export function RestorePreview({ review }: SummaryProps): ReactElement {
  const { fileName, backup, plan } = review;
  const soleTactic = getSoleTactic(review);
  return (
    // tabIndex lets a hardware keyboard scroll the summary.
    <View tabIndex={0} style={styles.summary}>
      {soleTactic ? (
        <TacticPreview tactic={soleTactic} />
      ) : (
        <BackupCard
          fileName={fileName}
          detail={`Made ${formatDate(backup.createdAt)}`}
          backup={backup}
        />
      )}
      <Warnings review={review} />
      <Text color="textSubdued">{describeEffect(review)}</Text>
      {!soleTactic && hasChanges(plan) && <ChangeList review={review} />}
    </View>
  );
}

/** What restoring the picked file has changed. */
export function RestoreResult({ review, title }: SummaryProps & { title: string }): ReactElement {
  const soleTactic = getSoleTactic(review);
  const message = soleTactic
    ? `“${soleTactic.name}” is in your History.`
    : 'Nothing on this device was deleted.';
  return (
    <View tabIndex={0} style={styles.summary}>
      <Outcome title={title} message={message} />
      <Warnings review={review} />
      {!soleTactic && <ChangeList review={review} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  description: { flexGrow: 1, flexShrink: 1 },
});
