import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardView } from '../../../components/board';
import { spacing, Text, useWindowLayout } from '../../../design-system';
import { getSteps } from '../../../domain/board/steps';
import { createProjection } from '../../../domain/geometry/projection';
import { formatDate } from '../../../domain/history/dates';
import type { Tactic } from '../../../domain/tactic/schema';
import { formatCount } from '../../../domain/text/text';

const MAX_BOARD_WIDTH = 420;
/** The share of the window's height that leaves room for the rest of the sheet. */
const BOARD_HEIGHT_FRACTION = 0.36;

export function TacticPreview({ tactic }: { tactic: Tactic }): ReactElement {
  const { width, height, isLandscape } = useWindowLayout();
  const boxSize = {
    width: Math.min(width - 2 * (spacing.lg + spacing.xs), MAX_BOARD_WIDTH),
    height: height * BOARD_HEIGHT_FRACTION,
  };
  const stepCount = formatCount(getSteps(tactic).length, 'step');
  return (
    <View style={[styles.preview, isLandscape && styles.row]}>
      <BoardView
        projection={createProjection(boxSize, 'landscape', tactic.pitchView)}
        step={tactic}
        hasBuildOutLines={tactic.hasBuildOutLines}
      />
      <View style={isLandscape ? styles.sideTexts : styles.texts}>
        <Text variant="rowTitle">{tactic.name}</Text>
        <Text variant="caption" color="textSubdued">
          {`${formatDate(tactic.updatedAt)} · ${stepCount}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: spacing.md },
  row: { flexDirection: 'row' },
  texts: { alignSelf: 'stretch' },
  sideTexts: { flex: 1 },
});
