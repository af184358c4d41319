import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '../../design-system';
import { getPlayingTimes } from '../../domain/lineup/minutes';
import { compareByMostMinutes } from '../../domain/lineup/rotation';
import type { Lineup } from '../../domain/lineup/schema';
import { describePlayer } from '../../domain/squad/players';
import { describeMinutes, MinutesBar } from './MinutesBar';
import { PlayerLine } from './PlayerLine';

interface MinutesListProps {
  lineup: Lineup;
  /** The elapsed time of the match. */
  elapsedMs: number;
}

/** The minutes that each player of lineup has played, most first. */
export function MinutesList({ lineup, elapsedMs }: MinutesListProps): ReactElement {
  const playingTimes = getPlayingTimes(lineup, elapsedMs).sort(compareByMostMinutes);
  return (
    <ListGroup>
      {playingTimes.map(({ player, playedMs }) => (
        <View
          key={player.id}
          accessible
          role="group"
          aria-label={`${describePlayer(player)}, ${describeMinutes(playedMs)}`}
          testID="minutes-row"
        >
          <PlayerLine player={player} team={lineup.team}>
            <MinutesBar playedMs={playedMs} elapsedMs={elapsedMs} />
          </PlayerLine>
        </View>
      ))}
    </ListGroup>
  );
}
