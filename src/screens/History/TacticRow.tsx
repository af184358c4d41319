import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeableRow, type SwipeState } from '../../components/SwipeableRow';
import { Icon, spacing, Text } from '../../design-system';
import { countSteps } from '../../domain/board/steps';
import { formatRelativeDate } from '../../domain/history/dates';
import type { Tactic } from '../../domain/tactic/schema';
import { TacticThumbnail } from '../shared/tactic/TacticThumbnail';
import { useDeleteTactic } from '../shared/tactic/useDeleteTactic';

export const TACTIC_ROW_PADDING = spacing.md;

interface TacticRowProps {
  tactic: Tactic;
  todayMs: number;
  thumbnailWidth: number;
  /** True in a grid, where the thumbnail is above the name instead of beside it. */
  isTile: boolean;
  swipeState: SwipeState;
}

/** Returns for example "4 Jan" or "Yesterday · 3 steps". */
function formatDetails(tactic: Tactic, todayMs: number): string {
  const date = formatRelativeDate(tactic.updatedAt, todayMs);
  const stepCount = countSteps(tactic);
  return stepCount > 1 ? `${date} · ${stepCount}\u00a0steps` : date;
}

export function TacticRow({
  tactic,
  todayMs,
  thumbnailWidth,
  isTile,
  swipeState,
}: TacticRowProps): ReactElement {
  const navigation = useNavigation();
  const deleteTactic = useDeleteTactic();
  const details = formatDetails(tactic, todayMs);

  return (
    <SwipeableRow
      rowId={tactic.id}
      swipeState={swipeState}
      label={`${tactic.name}, ${details}`}
      testID="tactic-row"
      style={[styles.content, !isTile && styles.row]}
      onPress={() => navigation.navigate('TacticDetail', { tacticId: tactic.id })}
      onDelete={() => deleteTactic(tactic)}
    >
      <TacticThumbnail tactic={tactic} width={thumbnailWidth} />
      <View style={[styles.texts, !isTile && styles.rowTexts]}>
        <Text variant="rowTitle" numberOfLines={isTile ? 1 : 2}>
          {tactic.name}
        </Text>
        <Text variant="caption" color="textSubdued" numberOfLines={isTile ? 1 : 2}>
          {details}
        </Text>
      </View>
      {!isTile && <Icon name="forward" size={20} />}
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  content: { padding: TACTIC_ROW_PADDING, gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: 2 },
  rowTexts: { flex: 1 },
});
