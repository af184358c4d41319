import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardView, type Playback } from '../../components/board';
import { Card, pitchColors } from '../../design-system';
import type { Projection } from '../../domain/geometry/projection';
import type { Tactic } from '../../domain/tactic/schema';
import { formatCount } from '../../domain/text/text';

interface TacticPreviewProps {
  tactic: Tactic;
  projection: Projection;
  playback: Playback;
}

function describeStep({ step, stepIndex, stepCount }: Playback): string {
  const subject = stepCount > 1 ? `Step ${stepIndex + 1} of ${stepCount}` : 'Pitch';
  return `${subject} with ${formatCount(step.tokens.length, 'player')} and ${formatCount(step.strokes.length, 'line')}`;
}

export function TacticPreview({ tactic, projection, playback }: TacticPreviewProps): ReactElement {
  return (
    <Card contentStyle={styles.card}>
      <View accessible role="img" aria-label={describeStep(playback)}>
        <BoardView
          projection={projection}
          step={playback.step}
          transition={playback.transition}
          hasBuildOutLines={tactic.hasBuildOutLines}
          hasFrame={false}
          isSubject
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 0, alignItems: 'center', backgroundColor: pitchColors.surround },
});
