import type { ReactElement, ReactNode } from 'react';
import { useElapsedMs } from '../../components/match/useElapsedMs';
import { describeMinutes, MinutesBar } from '../../components/squad/MinutesBar';
import { PlayerLine } from '../../components/squad/PlayerLine';
import { Badge, createThemedStyles, Touchable } from '../../design-system';
import type { RotationEntry } from '../../domain/lineup/rotation';
import { MINUTE_MS, type ClockState } from '../../domain/match/clock';
import type { Team } from '../../domain/shared/schema';
import { describePlayer } from '../../domain/squad/players';

const BADGES = {
  nextOn: { label: 'Next on', tone: 'highlight' },
  sentOff: { label: 'Sent off', tone: 'destructive' },
  goingOff: { label: 'Off', tone: 'highlight' },
  goingOn: { label: 'On', tone: 'highlight' },
} as const;

export type RowBadge = keyof typeof BADGES;

interface RotationRowProps {
  entry: RotationEntry;
  matchClock: ClockState;
  team: Team;
  badge: RowBadge | null;
  isSelected: boolean;
  onPress(): void;
}

/** A player with live minutes. The clock re-renders only the minutes and the accessible name. */
export function RotationRow(props: RotationRowProps): ReactElement {
  const { entry, matchClock, team, badge } = props;
  return (
    <RowButton {...props}>
      <PlayerLine player={entry.player} team={team} badge={badge && <Badge {...BADGES[badge]} />}>
        <LiveMinutesBar playerClock={entry.playerClock} matchClock={matchClock} />
      </PlayerLine>
    </RowButton>
  );
}

function RowButton({
  entry,
  badge,
  isSelected,
  onPress,
  children,
}: RotationRowProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const playedMs = useElapsedMs(entry.playerClock, MINUTE_MS);
  const labelParts = [
    describePlayer(entry.player),
    describeMinutes(playedMs),
    badge && BADGES[badge].label,
  ];
  return (
    <Touchable
      role="checkbox"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      testID="lineup-row"
      style={isSelected && styles.selectedRow}
      onPress={onPress}
    >
      {children}
    </Touchable>
  );
}

interface LiveMinutesBarProps {
  playerClock: ClockState;
  matchClock: ClockState;
}

function LiveMinutesBar({ playerClock, matchClock }: LiveMinutesBarProps): ReactElement {
  const playedMs = useElapsedMs(playerClock, MINUTE_MS);
  const elapsedMs = useElapsedMs(matchClock, MINUTE_MS);
  return <MinutesBar playedMs={playedMs} elapsedMs={elapsedMs} />;
}

const useStyles = createThemedStyles(colors => ({
  selectedRow: { backgroundColor: colors.highlightMuted },
}));
