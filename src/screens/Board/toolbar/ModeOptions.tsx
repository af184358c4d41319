import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, radii, spacing, teamColors, Text, useWindowLayout } from '../../../design-system';
import { getStep } from '../../../domain/board/steps';
import { clearDrawings } from '../../../domain/board/strokes';
import { addAwayTeam, removeAwayTeam } from '../../../domain/board/teams';
import { addToken, hasTeam } from '../../../domain/board/tokens';
import type { Editor } from '../hooks/useBoardEditor';

interface OptionsProps {
  editor: Editor;
  isVertical: boolean;
}

export function MoveOptions({
  editor: { board, editBoard },
  isVertical,
  onOpenFormations,
}: OptionsProps & { onOpenFormations(): void }): ReactElement {
  const { isNarrow, isTablet, fontScale } = useWindowLayout();
  const hasShortLabel = !isTablet && fontScale > 1;
  const hasIcons = !isNarrow && !hasShortLabel;
  const hasAwayDot = hasShortLabel || (hasIcons && !isVertical);
  const hasAwayTeam = hasTeam(board, 'away');
  const awayTeamLabel = hasAwayTeam ? 'Remove away team' : 'Add away team';
  const shortAwayTeamLabel = hasAwayTeam ? '− Away' : '+ Away';
  return (
    <View style={[isVertical ? styles.column : styles.row, isNarrow && styles.narrowRow]}>
      <Chip
        label={board.formations.home}
        accessibleName={`Formation ${board.formations.home}`}
        icon={hasIcons ? 'formation' : undefined}
        onPress={onOpenFormations}
      />
      <Chip
        label="+ Token"
        onPress={() => editBoard((current, stepIndex) => addToken(current, stepIndex, 'home'))}
      />
      <Chip
        label={hasShortLabel ? shortAwayTeamLabel : awayTeamLabel}
        accessibleName={awayTeamLabel}
        leading={hasAwayDot && <View style={styles.awayDot} />}
        onPress={() => editBoard(hasAwayTeam ? removeAwayTeam : addAwayTeam)}
      />
    </View>
  );
}

export function EraseOptions({ editor, isVertical }: OptionsProps): ReactElement {
  const { strokes } = getStep(editor.board, editor.stepIndex);
  return (
    <View style={isVertical ? styles.column : styles.row}>
      <Text
        variant="caption"
        color="textSubdued"
        align="center"
        maxFontSizeMultiplier={1.15}
        style={[styles.hint, isVertical && styles.columnHint]}
      >
        Tap a line or equipment
      </Text>
      <Chip
        label="Clear drawings"
        isDisabled={strokes.length === 0}
        onPress={() => editor.editBoard(clearDrawings)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  narrowRow: { gap: spacing.xs },
  column: { gap: spacing.xs },
  hint: { maxWidth: 152 },
  columnHint: { paddingHorizontal: spacing.lg },
  awayDot: { width: 12, height: 12, borderRadius: radii.pill, backgroundColor: teamColors.away },
});
