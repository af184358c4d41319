import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TimelineHeader } from '../../../components/match/TimelineHeader';
import { TimelineList } from '../../../components/match/TimelineList';
import type { Match } from '../../../domain/match/schema';
import { useTimelineEditor, type MatchChangeHandler } from './useTimelineEditor';

interface EditableTimelineProps {
  match: Match;
  /** Receives a function that applies one edit. Deleting a goal also lowers the score. */
  onChange: MatchChangeHandler;
}

/** A controlled timeline with its heading and sheets. It saves nothing and does not scroll. */
export function EditableTimeline({ match, onChange }: EditableTimelineProps): ReactElement {
  const { listProps, openAddSheet, sheet } = useTimelineEditor(match, onChange);
  return (
    <View>
      <TimelineHeader onAdd={openAddSheet} />
      <TimelineList {...listProps} />
      {sheet}
    </View>
  );
}
