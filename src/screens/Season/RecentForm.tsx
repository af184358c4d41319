import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ListGroup, SectionLabel, spacing, Text, Touchable } from '../../design-system';
import { formatDate } from '../../domain/history/dates';
import type { SquadResult } from '../../domain/season/results';
import { FormBadge } from './FormBadge';

interface RecentFormProps {
  /** Oldest first. */
  form: SquadResult[];
  onOpenMatch(matchId: string): void;
}

/** The latest results, newest first, with the squad's goals first. Its content names a row. */
export function RecentForm({ form, onOpenMatch }: RecentFormProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>Recent form</SectionLabel>
      <ListGroup>
        {[...form]
          .reverse()
          .map(({ match, team, outcome, opponentName, goalsFor, goalsAgainst }) => {
            const score = `${goalsFor}–${goalsAgainst}`;
            const details = `${team === 'home' ? 'Home' : 'Away'} · ${formatDate(match.playedAt)}`;
            return (
              <Touchable
                key={match.id}
                aria-label={undefined}
                testID="form-row"
                style={styles.row}
                onPress={() => onOpenMatch(match.id)}
              >
                <FormBadge outcome={outcome} size={30} />
                <View style={styles.texts}>
                  <Text variant="bodyStrong" align="left" numberOfLines={1}>
                    {opponentName}
                  </Text>
                  <Text variant="caption" color="textSubdued">
                    {details}
                  </Text>
                </View>
                <Text variant="number">{score}</Text>
                <Icon name="forward" size={18} color="textSubdued" />
              </Touchable>
            );
          })}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
