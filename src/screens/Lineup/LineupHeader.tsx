import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MatchClock } from '../../components/match/MatchClock';
import { Header, spacing, Text } from '../../design-system';
import { formatScore, getMatchScore } from '../../domain/match/result';
import type { Match } from '../../domain/match/schema';

export function LineupHeader({ match }: { match: Match }): ReactElement {
  const navigation = useNavigation();
  return (
    <Header title="Line-up" onBack={navigation.goBack}>
      <View style={styles.status}>
        <Text variant="number">{`${formatScore(getMatchScore(match))} ·`}</Text>
        <MatchClock match={match} testID="lineup-clock" />
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: spacing.xs, paddingRight: spacing.xs },
});
