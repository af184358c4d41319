import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, PressableCard, spacing, Text, useWindowLayout } from '../../design-system';
import { getSeasonRecord } from '../../domain/season/results';
import { useSettingsStore, useSquadStore } from '../../state/hooks';
import { FormBadge } from './FormBadge';
import { useSeasonResults } from './useSeasonResults';

/** The season in one line, which opens Season. It renders nothing for a user without a team. */
export function SeasonCard(): ReactElement | null {
  const navigation = useNavigation();
  const { isNarrow } = useWindowLayout();
  const { teamName, players } = useSquadStore(state => state.record);
  const hasStartDate = useSettingsStore(state => state.record.seasonStartsAt !== null);
  const { played, won, drawn, lost, form } = getSeasonRecord(useSeasonResults());
  if (teamName === '' && players.length === 0 && played === 0 && !hasStartDate) {
    return null;
  }

  return (
    <PressableCard
      background="scorePanel"
      testID="season-card"
      contentStyle={styles.card}
      onPress={() => navigation.navigate('Season')}
    >
      <View style={styles.texts}>
        <Text variant="label" color="onScorePanelSubdued" numberOfLines={1} ellipsizeMode="middle">
          {teamName === '' ? 'Season' : `${teamName} · Season`}
        </Text>
        <Text variant="heading" color="onScorePanel">
          {played === 0 ? 'No results yet' : `${won}\u00a0W · ${drawn}\u00a0D · ${lost}\u00a0L`}
        </Text>
      </View>
      <View style={styles.form}>
        {form.map(({ match, outcome }) => (
          <FormBadge key={match.id} outcome={outcome} size={isNarrow ? 17 : 21} />
        ))}
      </View>
      <Icon name="forward" size={18} color="onScorePanel" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  texts: { flex: 1 },
  form: { flexDirection: 'row', gap: 3 },
});
