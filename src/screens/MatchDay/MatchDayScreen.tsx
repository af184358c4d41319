import { useNavigationState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Header, Screen, Sheet, spacing, useConfirm } from '../../design-system';
import { finishMatch } from '../../domain/match/clock';
import { formatMatchTitle } from '../../domain/match/result';
import type { ScreenProps } from '../routes';
import { useCurrentMatch } from '../shared/match/useCurrentMatch';
import { useTimelineEditor } from '../shared/match/useTimelineEditor';
import { ClockPanel } from './ClockPanel';
import { ClockSheet } from './ClockSheet';
import { MatchDayBody } from './MatchDayBody';
import { PeriodLengthSheet } from './PeriodLengthSheet';
import { useKeepAwake } from './useKeepAwake';
import { useMatchDayLayout } from './useMatchDayLayout';

/** The routes that show the running match. Match Day stays mounted beneath Lineup. */
const MATCH_ROUTE_NAMES = ['MatchDay', 'Lineup'];

export function MatchDayScreen({ navigation }: ScreenProps<'MatchDay'>): ReactElement {
  const layout = useMatchDayLayout();
  const requestConfirmation = useConfirm();
  const { match, isCreated, editMatch } = useCurrentMatch();
  const timeline = useTimelineEditor(match, editMatch);
  const [openSheet, setOpenSheet] = useState<'clock' | 'lengths' | 'timeline' | null>(null);
  const isMatchShown = useNavigationState(({ routes, index }) =>
    MATCH_ROUTE_NAMES.includes(routes[index]?.name ?? ''),
  );
  useKeepAwake(isMatchShown && match.status === 'live');

  function closeSheet(): void {
    setOpenSheet(null);
  }

  async function requestFinish(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Finish the match?',
      message: `${formatMatchTitle(match)}. You can correct or reopen it afterwards.`,
      confirmLabel: 'Finish',
    });
    if (isConfirmed) {
      editMatch(finishMatch);
      navigation.popTo('MatchDetail', { matchId: match.id });
    }
  }

  const lineupChip = (
    <Chip
      label="Line-up"
      icon="substitution"
      testID="open-lineup"
      onPress={() => navigation.navigate('Lineup')}
    />
  );
  const header = (
    <Header title="Match Day" onBack={navigation.goBack}>
      <View style={styles.headerActions}>
        {layout.arrangement === 'scoreboard' && (
          <>
            <Chip
              label="Timeline"
              icon="history"
              testID="open-timeline"
              onPress={() => setOpenSheet('timeline')}
            />
            {lineupChip}
          </>
        )}
        <Button
          label="Finish"
          icon="finish"
          variant="secondary"
          size="small"
          isDisabled={!isCreated}
          testID="match-finish"
          onPress={requestFinish}
        />
      </View>
    </Header>
  );

  return (
    <Screen header={header} maxWidth="100%" contentStyle={styles.content}>
      <MatchDayBody
        layout={layout}
        clockPanel={
          <ClockPanel
            layout={layout}
            onPressClock={() => setOpenSheet('clock')}
            onPressLengths={() => setOpenSheet('lengths')}
          />
        }
        timelineActions={
          <>
            {timeline.addButton}
            {lineupChip}
          </>
        }
        timelineList={timeline.list}
      />
      {openSheet === 'clock' && <ClockSheet onClose={closeSheet} />}
      {openSheet === 'lengths' && <PeriodLengthSheet onClose={closeSheet} />}
      {openSheet === 'timeline' && (
        <Sheet title="Timeline" footer={timeline.addButton} onClose={closeSheet}>
          {timeline.list}
        </Sheet>
      )}
      {timeline.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0 },
  headerActions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
