import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionScreen } from '../../components/squad/ActionScreen';
import {
  Button,
  Chip,
  DISCARD_CHANGES_REQUEST,
  Field,
  ListGroup,
  ListRow,
  SaveButton,
  SectionLabel,
  SegmentedControl,
  spacing,
  Text,
  useConfirmation,
} from '../../design-system';
import { applyTeamSheet, setLineup } from '../../domain/lineup/teamSheet';
import { getTeamName, hasClockRun } from '../../domain/match/match';
import { TEAMS, type Team } from '../../domain/shared/schema';
import { formatCount } from '../../domain/text/text';
import { useSquadStore } from '../../state/hooks';
import { useCurrentMatch } from '../shared/match/useCurrentMatch';
import { LineupHeader } from './LineupHeader';
import { TeamSheetRow } from './TeamSheetRow';
import { useTeamSheet } from './useTeamSheet';

function getSaveLabel(team: Team | null, starterCount: number): string {
  if (team === null) {
    return 'Choose your side';
  }
  return starterCount === 0
    ? 'Pick who starts'
    : `Save with ${formatCount(starterCount, 'starter')}`;
}

/** The form for the side, who is here and who starts. It also corrects an existing line-up. */
export function TeamSheetEditor({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { match, editMatch } = useCurrentMatch();
  const squad = useSquadStore(state => state.record);
  const teamSheet = useTeamSheet(match, squad);
  const { team, entries, hasChanges } = teamSheet;
  const hasLineup = match.lineup !== null;
  const presentCount = entries.filter(({ attendance }) => attendance !== 'absent').length;
  const starterCount = entries.filter(({ attendance }) => attendance === 'starter').length;

  // Back from a correction returns to the minutes instead of leaving the screen.
  usePreventRemove(hasChanges || hasLineup, async ({ data }) => {
    if (hasChanges && !(await requestConfirmation(DISCARD_CHANGES_REQUEST))) {
      return;
    }
    if (hasLineup) {
      onClose();
    } else {
      navigation.dispatch(data.action);
    }
  });

  async function saveLineup(): Promise<void> {
    if (team === null) {
      return;
    }
    const lineup = applyTeamSheet(team, entries, match.lineup);
    const droppedCount = (match.lineup?.substitutions.length ?? 0) - lineup.substitutions.length;
    const isConfirmed =
      droppedCount === 0 ||
      (await requestConfirmation({
        title: `Drop ${formatCount(droppedCount, 'substitution')}?`,
        message: 'Only those that no longer fit this line-up are dropped.',
        confirmLabel: 'Drop and save',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isConfirmed) {
      editMatch(current => setLineup(current, lineup, squad.teamName));
      onClose();
    }
  }

  async function removeLineup(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove the line-up?',
      message:
        'This match loses its substitutions and minutes played. The score and timeline stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      editMatch(current => ({ ...current, lineup: null }));
      onClose();
    }
  }

  const canSave = team !== null && starterCount > 0;
  // While its label is an instruction, the button has no tick.
  const SubmitButton = canSave ? SaveButton : Button;
  const actions = (
    <>
      {teamSheet.canRepeatStarters && (
        <Chip
          label="Same starters as last time"
          icon="history"
          style={styles.shortcut}
          onPress={teamSheet.repeatStarters}
        />
      )}
      <SubmitButton
        label={getSaveLabel(team, starterCount)}
        isDisabled={!canSave}
        testID="lineup-save"
        onPress={saveLineup}
      />
    </>
  );
  const sideField = (
    <Field label="Your side">
      <SegmentedControl
        label="Your side"
        segments={TEAMS.map(side => ({
          value: side,
          label: getTeamName(match, side),
          testID: `lineup-side-${side}`,
        }))}
        value={team}
        onChange={teamSheet.setTeam}
      />
    </Field>
  );
  return (
    <ActionScreen header={<LineupHeader match={match} />} intro={sideField} actions={actions}>
      <View style={styles.section}>
        <View style={styles.columnLabels}>
          <SectionLabel>{`Here · ${presentCount}`}</SectionLabel>
          <SectionLabel>Tap who starts</SectionLabel>
        </View>
        <ListGroup>
          {entries.map(entry => (
            <TeamSheetRow
              key={entry.player.id}
              entry={entry}
              team={team ?? undefined}
              onChange={attendance => teamSheet.setAttendance(entry.player.id, attendance)}
            />
          ))}
        </ListGroup>
        {hasClockRun(match) && (
          <Text variant="caption" color="textSubdued">
            Starters’ minutes count from kick-off.
          </Text>
        )}
      </View>
      <ListGroup>
        <ListRow label="Edit squad" icon="squad" onPress={() => navigation.navigate('Squad')} />
        {hasLineup && (
          <ListRow label="Remove line-up" icon="delete" isDestructive onPress={removeLineup} />
        )}
      </ListGroup>
    </ActionScreen>
  );
}

const styles = StyleSheet.create({
  shortcut: { alignSelf: 'center' },
  section: { gap: spacing.sm },
  columnLabels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
