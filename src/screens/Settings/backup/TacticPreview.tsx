import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardView } from '../../../components/board';
import { sizes, spacing, Text, useWindowLayout } from '../../../design-system';
import { countSteps } from '../../../domain/board/steps';
import { createProjection } from '../../../domain/geometry/projection';
import { formatDate } from '../../../domain/history/dates';
import type { Tactic } from '../../../domain/tactic/schema';
import { formatCount } from '../../../domain/text/text';

/** The width of a Sheet's content on a tablet. */
const MAX_CONTENT_WIDTH = 584;
/** The share of the window's height that leaves room for the rest of the sheet. */
const BOARD_HEIGHT_FRACTION = 0.36;

export function TacticPreview({ tactic }: { tactic: Tactic }): ReactElement {
  const { width, height, isLandscape } = useWindowLayout();
  const contentWidth = Math.min(width - 2 * (spacing.lg + sizes.border), MAX_CONTENT_WIDTH);
  const boxSize = {
    width: isLandscape ? contentWidth / 2 : contentWidth,
    height: height * BOARD_HEIGHT_FRACTION,
  };
  const orientation = tactic.pitchView === 'full' ? 'landscape' : 'portrait';
  const stepSummary = formatCount(countSteps(tactic), 'step');
  return (
    <View style={[styles.preview, isLandscape && styles.row]}>
      <BoardView
        projection={createProjection(boxSize, orientation, tactic.pitchView)}
        step={tactic}
        hasBuildOutLines={tactic.hasBuildOutLines}
      />
      <View style={isLandscape ? styles.sideTexts : styles.texts}>
        <Text variant="rowTitle">{tactic.name}</Text>
        <Text variant="caption" color="textSubdued">
          {`${formatDate(tactic.updatedAt)} · ${stepSummary}`}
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
