import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Sheet, spacing } from '../../../design-system';
import type { Match, ShootOutKick } from '../../../domain/match/schema';
import { TEAMS } from '../../../domain/shared/schema';
import { ShootOutTeam } from './ShootOutTeam';

interface ShootOutSheetProps {
  match: Match;
  onAddKick(kick: ShootOutKick): void;
  onUndoKick(): void;
  onClose(): void;
}

/** Records a shoot-out kick by kick. It sets no kick count, since youth rules differ. */
export function ShootOutSheet({
  match,
  onAddKick,
  onUndoKick,
  onClose,
}: ShootOutSheetProps): ReactElement {
  return (
    <Sheet
      title="Penalty shoot-out"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Undo"
            icon="undo"
            variant="secondary"
            isDisabled={match.shootOutKicks.length === 0}
            onPress={onUndoKick}
          />
          <Button label="Done" style={styles.done} onPress={onClose} />
        </>
      }
    >
      <Card background="scorePanel" contentStyle={styles.teams}>
        {TEAMS.map(team => (
          <ShootOutTeam key={team} match={match} team={team} onAddKick={onAddKick} />
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  teams: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xl, padding: spacing.lg },
  done: { flex: 1 },
});
