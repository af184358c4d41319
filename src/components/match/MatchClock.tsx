import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../design-system';
import { formatClock, type ClockState } from '../../domain/match/clock';
import { useElapsedMs } from './useElapsedMs';

interface MatchClockProps extends Omit<TextProps, 'children'> {
  match: ClockState;
}

/** The elapsed time as mm:ss. It ticks on the second without re-rendering its parent. */
export function MatchClock({ match, ...textProps }: MatchClockProps): ReactElement {
  return (
    <Text variant="number" {...textProps}>
      {formatClock(useElapsedMs(match))}
    </Text>
  );
}
