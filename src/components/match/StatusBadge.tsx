import type { ReactElement } from 'react';
import { Badge } from '../../design-system';
import type { MatchStatus } from '../../domain/match/schema';

export const STATUS_LABELS: Record<MatchStatus, string> = {
  live: 'Live',
  paused: 'Paused',
  finished: 'Finished',
};

interface StatusBadgeProps {
  status: MatchStatus;
  /** Follows the status, for example the match minute. */
  detail?: string;
  isOnScorePanel?: boolean;
}

export function StatusBadge({ status, detail, isOnScorePanel }: StatusBadgeProps): ReactElement {
  const isLive = status === 'live';
  const idleTone = isOnScorePanel ? 'onScorePanel' : 'neutral';
  return (
    <Badge
      label={detail ? `${STATUS_LABELS[status]} · ${detail}` : STATUS_LABELS[status]}
      tone={isLive ? 'highlight' : idleTone}
      hasDot={isLive}
    />
  );
}
