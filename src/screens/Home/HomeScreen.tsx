import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Screen, sizes, spacing, Text, useWindowLayout } from '../../design-system';
import { useMatchStore } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { ResumeMatchCard } from '../shared/match/ResumeMatchCard';
import { useOpenMatchDay } from '../shared/match/useOpenMatchDay';
import { BoardCard } from './BoardCard';
import { MenuTile } from './MenuTile';
import { StorageNotice } from './StorageNotice';
import { useHistorySummary } from './useHistorySummary';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { isLandscape, isNarrow, isShort, isTablet } = useWindowLayout();
  const hasUnfinishedMatch = useMatchStore(state => state.unfinishedMatchId !== null);
  const areTilesStacked = isLandscape && (isTablet || !hasUnfinishedMatch);
  const openMatchDay = useOpenMatchDay();
  const historySummary = useHistorySummary();

  const titleBlock = (
    <View>
      <View style={styles.titleRow}>
        <Text
          variant="display"
          role="heading"
          numberOfLines={1}
          style={[styles.title, (isNarrow || isShort) && styles.smallTitle]}
        >
          Chalkwhistle
        </Text>
        <IconButton
          icon="squad"
          label="Squad"
          testID="open-squad"
          onPress={() => navigation.navigate('Squad')}
        />
        <IconButton
          icon="settings"
          label="Settings"
          testID="open-settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {!isShort && <Text color="textSubdued">Plan the play. Keep the score.</Text>}
    </View>
  );
  const boardCard = <BoardCard onPress={() => navigation.navigate('Board')} />;
  const tiles = (
    <View
      style={[
        styles.tiles,
        isLandscape && styles.growingTiles,
        areTilesStacked && styles.stackedTiles,
      ]}
    >
      <MenuTile
        icon="timer"
        title="Match Day"
        caption="Score and clock"
        isHighlighted
        testID="open-match-day"
        onPress={openMatchDay}
      />
      <MenuTile
        icon="history"
        title="History"
        caption={historySummary}
        testID="open-history"
        onPress={() => navigation.navigate('History')}
      />
    </View>
  );

  if (isLandscape) {
    return (
      <Screen isScrollable maxWidth={sizes.wideContentWidth} contentStyle={styles.columns}>
        <View style={styles.column}>
          {titleBlock}
          {boardCard}
        </View>
        <View style={styles.column}>
          <StorageNotice />
          {tiles}
          <ResumeMatchCard />
        </View>
      </Screen>
    );
  }
  return (
    <Screen isScrollable maxWidth={sizes.wideContentWidth} contentStyle={styles.portraitContent}>
      {titleBlock}
      <StorageNotice />
      {boardCard}
      {tiles}
      <ResumeMatchCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  portraitContent: { paddingTop: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1, gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
  smallTitle: { fontSize: 34 },
  tiles: { flexDirection: 'row', gap: spacing.md },
  growingTiles: { flexGrow: 1 },
  stackedTiles: { flexDirection: 'column' },
});
