import type { ReactElement } from 'react';
import { SegmentedControl, type Segment } from '../../design-system';
import { getPeriod } from '../../domain/match/periods';
import type { Match, Period } from '../../domain/match/schema';

const HALF_SEGMENTS: Segment<Period>[] = [
  { value: '1', label: '1st' },
  { value: '2', label: '2nd' },
];
const EXTRA_TIME_SEGMENTS: Segment<Period>[] = [
  { value: 'ET1', label: 'ET 1' },
  { value: 'ET2', label: 'ET 2' },
];

interface PeriodSelectorProps {
  match: Match;
  onChange(period: Period): void;
}

/** Offers 1st, 2nd and ET. While extra time is selected, ET expands to its two periods. */
export function PeriodSelector({ match, onChange }: PeriodSelectorProps): ReactElement {
  const extraTimeSegments =
    match.half === 'ET' ? EXTRA_TIME_SEGMENTS : [{ value: match.extraTimePeriod, label: 'ET' }];
  return (
    <SegmentedControl
      label="Half"
      segments={[...HALF_SEGMENTS, ...extraTimeSegments]}
      value={getPeriod(match)}
      onChange={onChange}
    />
  );
}
