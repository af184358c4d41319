import type { ReactElement } from 'react';
import { StatusBadge } from '../../components/match/StatusBadge';
import { useElapsedMs } from '../../components/match/useElapsedMs';
import { getPeriodClock, MINUTE_MS } from '../../domain/match/clock';
import { createMatchTime, formatMatchTime } from '../../domain/match/matchTime';
import { getPeriod } from '../../domain/match/periods';
import type { Match } from '../../domain/match/schema';

/** The status with the match minute, which is omitted until the selected period has started. */
export function MatchMinuteBadge({ match }: { match: Match }): ReactElement {
  const periodElapsedMs = useElapsedMs(getPeriodClock(match), MINUTE_MS);
  const hasStarted = match.status === 'live' || periodElapsedMs > 0;
  const minute = formatMatchTime(createMatchTime(getPeriod(match), periodElapsedMs), match);
  return <StatusBadge status={match.status} detail={hasStarted ? minute : undefined} />;
}
