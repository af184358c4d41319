import type { ReactElement } from 'react';
import { PlaybackControls, type Playback } from '../../../components/board';
import {
  createThemedStyles,
  IconButton,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../../design-system';
import { addStep } from '../../../domain/board/editSteps';
import type { Editor } from '../hooks/useBoardEditor';

interface StepsRowProps {
  editor: Editor;
  playback: Playback;
  onOpenStepSheet(): void;
}

export function StepsRow({ editor, playback, onOpenStepSheet }: StepsRowProps): ReactElement {
  const styles = useStyles();
  return (
    <PlaybackControls playback={playback}>
      <Touchable
        testID="step-add"
        aria-label="+ Step"
        style={styles.addButton}
        onPress={() => editor.editBoard(addStep, playback.stepCount)}
      >
        <Text variant="control">+ Step</Text>
      </Touchable>
      {playback.canPlay ? (
        <IconButton
          icon="more"
          label="Step options"
          style={styles.optionsButton}
          onPress={onOpenStepSheet}
        />
      ) : (
        <Text
          variant="caption"
          color="textSubdued"
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}
          style={styles.hint}
        >
          Draw an arrow to move a player
        </Text>
      )}
    </PlaybackControls>
  );
}

const useStyles = createThemedStyles(colors => ({
  addButton: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.textSubdued,
    borderRadius: radii.sm,
  },
  optionsButton: { marginLeft: 'auto' },
  hint: { flex: 1, paddingLeft: spacing.xs, fontSize: 13, lineHeight: 16 },
}));
