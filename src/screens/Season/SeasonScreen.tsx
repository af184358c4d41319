import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  Header,
  LoadingState,
  Screen,
  sizes,
  spacing,
  useWindowLayout,
} from '../../design-system';
import { getSeasonRecord } from '../../domain/season/results';
import { useLaunchStore, useSettingsStore, useSquadStore } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { FormerNamesRow } from './FormerNamesRow';
import { PlayerSection } from './PlayerSection';
import { RecentForm } from './RecentForm';
import { RecordPanel } from './RecordPanel';
import { SeasonStartRow } from './SeasonStartRow';
import { useSeasonResults } from './useSeasonResults';

function describeEmptySeason(teamName: string, hasStartDate: boolean): string {
  if (teamName === '') {
    return 'Name your team. Its finished matches then count towards the season.';
  }
  const matches = hasStartDate ? 'Finished matches from the start date on' : 'Finished matches';
  return `${matches} count here if they have your line-up or one side is called ${teamName}.`;
}

export function SeasonScreen({ navigation }: ScreenProps<'Season'>): ReactElement {
  const { isLandscape, isTablet, isShort } = useWindowLayout();
  const isHistoryLoaded = useLaunchStore(state => state.isHistoryLoaded);
  const teamName = useSquadStore(state => state.record.teamName);
  const hasStartDate = useSettingsStore(state => state.record.seasonStartsAt !== null);
  const results = useSeasonResults();
  const header = <Header title="Season" onBack={navigation.goBack} />;

  if (!isHistoryLoaded) {
    return (
      <Screen header={header}>
        <LoadingState label="Loading your matches" />
      </Screen>
    );
  }

  if (results.length === 0) {
    return (
      <Screen header={header} isScrollable>
        <SeasonStartRow />
        <EmptyState
          icon={isShort ? undefined : 'season'}
          title="No results yet"
          message={describeEmptySeason(teamName, hasStartDate)}
        >
          {teamName === '' && (
            <Button
              label="Name your team"
              icon="squad"
              onPress={() => navigation.navigate('Squad')}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }

  const record = getSeasonRecord(results);
  const hasTwoColumns = isLandscape || isTablet;
  return (
    <Screen
      header={header}
      isScrollable
      maxWidth={sizes.wideContentWidth}
      contentStyle={styles.stack}
    >
      <View style={[styles.stack, hasTwoColumns && styles.columns]}>
        <View style={[styles.stack, hasTwoColumns && styles.column]}>
          <RecordPanel teamName={teamName || 'Your team'} record={record} />
          <SeasonStartRow />
          <FormerNamesRow results={results} />
        </View>
        <View style={hasTwoColumns && styles.column}>
          <RecentForm
            form={record.form}
            onOpenMatch={matchId => navigation.navigate('MatchDetail', { matchId })}
          />
        </View>
      </View>
      <PlayerSection results={results} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
