import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Field, ListGroup, ListRow, Sheet, spacing } from '../../../design-system';
import { createBoard } from '../../../domain/board/createBoard';
import { flipBoard } from '../../../domain/board/flipBoard';
import { getDefaultFormation } from '../../../domain/board/formations';
import type { ItemContent } from '../../../domain/board/items';
import { PITCH_VIEWS, type PitchView } from '../../../domain/board/schema';
import { SET_PLAYS, type SetPlay } from '../../../domain/board/setPlays';
import { getStep } from '../../../domain/board/steps';
import { clearDrawings } from '../../../domain/board/strokes';
import { applySetPlay } from '../../../domain/board/teams';
import type { Orientation } from '../../../domain/tactic/schema';
import { useTacticImages } from '../../shared/tactic/useTacticImages';
import type { BoardTransform, Editor } from '../hooks/useBoardEditor';
import { EquipmentRow } from './EquipmentRow';
import { PresetGrid, type Preset } from './PresetGrid';

const SET_PLAY_CARDS: Record<SetPlay, Pick<Preset, 'label' | 'pitchView'>> = {
  'attacking-corner': { label: 'Attacking corner', pitchView: 'attacking-half' },
  'defending-corner': { label: 'Defending corner', pitchView: 'own-half' },
  'free-kick': { label: 'Free kick', pitchView: 'attacking-half' },
  'goal-kick': { label: 'Goal kick', pitchView: 'own-half' },
};

const PITCH_VIEW_LABELS: Record<PitchView, string> = {
  full: 'Full',
  'own-half': 'Own half',
  'attacking-half': 'Attacking half',
};

interface MoreSheetProps {
  editor: Editor;
  tacticName: string | undefined;
  orientation: Orientation;
  onEdit(transformBoard: BoardTransform): void;
  onAddItem(content: ItemContent): void;
  onAddNote(): void;
  onClose(): void;
}

export function MoreSheet({
  editor: { board, stepIndex },
  tacticName = 'New tactic',
  orientation,
  onEdit,
  onAddItem,
  onAddNote,
  onClose,
}: MoreSheetProps): ReactElement {
  const { shareImages, busyAction } = useTacticImages();
  const defaultBoard = createBoard(getDefaultFormation(board.teamSize).name);
  const setPlayPresets = SET_PLAYS.map<Preset>(setPlay => ({
    ...SET_PLAY_CARDS[setPlay],
    step: applySetPlay(defaultBoard, 0, setPlay),
    onPress: () => onEdit(() => applySetPlay(board, stepIndex, setPlay)),
  }));

  return (
    <Sheet title="More" onClose={onClose}>
      <Field label="Add">
        <EquipmentRow onAddItem={onAddItem} onAddNote={onAddNote} />
      </Field>
      <Field label="Set plays">
        <PresetGrid presets={setPlayPresets} labelVariant="control" />
      </Field>
      <Field label="Pitch">
        <View role="radiogroup" aria-label="Pitch" style={styles.pitchViews}>
          {PITCH_VIEWS.map(pitchView => (
            <Chip
              key={pitchView}
              role="radio"
              label={PITCH_VIEW_LABELS[pitchView]}
              isSelected={pitchView === board.pitchView}
              style={styles.pitchView}
              onPress={() => onEdit(() => ({ ...board, pitchView }))}
            />
          ))}
        </View>
      </Field>
      <ListGroup>
        <ListRow
          label="Build-out lines"
          icon="lines"
          isChecked={board.hasBuildOutLines}
          onPress={() => onEdit(() => ({ ...board, hasBuildOutLines: !board.hasBuildOutLines }))}
        />
        <ListRow label="Flip left and right" icon="flip" onPress={() => onEdit(flipBoard)} />
        <ListRow
          label="Clear drawings"
          icon="erase"
          isDisabled={getStep(board, stepIndex).strokes.length === 0}
          onPress={() => onEdit(clearDrawings)}
        />
        <ListRow
          label="Share"
          icon="share"
          isBusy={busyAction !== null}
          onPress={() => shareImages({ name: tacticName, orientation, ...board })}
        />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pitchViews: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  pitchView: { flexGrow: 1 },
});
