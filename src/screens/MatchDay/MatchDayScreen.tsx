import { useNavigationState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ADD_EVENT_LABEL, TimelineHeader } from '../../components/match/TimelineHeader';
import { TimelineList } from '../../components/match/TimelineList';
import { Button, Chip, Header, Screen, Sheet, spacing, useConfirmation } from '../../design-system';
import { finishMatch } from '../../domain/match/clock';
import { formatResult } from '../../domain/match/result';
import type { ScreenProps } from '../routes';
import { useCurrentMatch } from '../shared/match/useCurrentMatch';
import { useTimelineEditor } from '../shared/match/useTimelineEditor';
import { ClockPanel } from './ClockPanel';
import { ClockSheet } from './ClockSheet';
import { MatchDayBody } from './MatchDayBody';
import { PeriodLengthSheet } from './PeriodLengthSheet';
import { useKeepAwake } from './useKeepAwake';
import { useMatchDayLayout } from './useMatchDayLayout';

type SheetName = 'clock' | 'lengths' | 'timeline';

/** The routes that show the running match. Match Day stays mounted beneath Lineup. */
const MATCH_ROUTE_NAMES = ['MatchDay', 'Lineup'];

export function MatchDayScreen({ navigation }: ScreenProps<'MatchDay'>): ReactElement {
  const requestConfirmation = useConfirmation();
  const { match, isCreated, editMatch } = useCurrentMatch();
  const layout = useMatchDayLayout(Math.max(match.homeScore, match.awayScore));
  const timeline = useTimelineEditor(match, editMatch);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const isMatchShown = useNavigationState(({ routes, index }) =>
    MATCH_ROUTE_NAMES.includes(routes[index]?.name ?? ''),
  );
  useKeepAwake(isMatchShown && match.status === 'live');

  function closeSheet(): void {
    setOpenSheet(null);
  }

  async function requestFinish(): Promise<void> {
    const result = formatResult({ ...match, status: 'finished' });
    const isConfirmed = await requestConfirmation({
      title: 'Finish the match?',
      message: `${match.homeName} v ${match.awayName} ends ${result}. You can correct or reopen it afterwards.`,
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
        timelineHeader={<TimelineHeader onAdd={timeline.openAddSheet}>{lineupChip}</TimelineHeader>}
        timelineList={<TimelineList {...timeline.listProps} isScrollable />}
      />
      {openSheet === 'clock' && <ClockSheet onClose={closeSheet} />}
      {openSheet === 'lengths' && <PeriodLengthSheet onClose={closeSheet} />}
      {openSheet === 'timeline' && (
        <Sheet
          title="Timeline"
          footer={
            <Button
              label={ADD_EVENT_LABEL}
              icon="add"
              variant="secondary"
              size="small"
              style={styles.fill}
              testID="timeline-add"
              onPress={timeline.openAddSheet}
            />
          }
          onClose={closeSheet}
        >
          <TimelineList {...timeline.listProps} />
        </Sheet>
      )}
      {timeline.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0 },
  fill: { flex: 1 },
  headerActions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
