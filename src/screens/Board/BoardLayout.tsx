import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Header,
  IconButton,
  SaveButton,
  Screen,
  sizes,
  spacing,
  useWindowLayout,
} from '../../design-system';
import type { Editor } from './hooks/useBoardEditor';

/** Below this window width the margins shrink, so that the options of Arrow fit one row. */
const FULL_MARGIN_WIDTH = 390;

interface BoardLayoutProps {
  title: string;
  editor: Editor;
  surface: ReactNode;
  stepsRow: ReactNode;
  options: ReactNode;
  toolbar: ReactNode;
  onBack(): void;
  onSave(): void;
}

function UndoRedoButtons({ editor }: { editor: Editor }): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton icon="undo" label="Undo" isDisabled={!editor.canUndo} onPress={editor.undoEdit} />
      <IconButton icon="redo" label="Redo" isDisabled={!editor.canRedo} onPress={editor.redoEdit} />
    </View>
  );
}

/** The controls are beneath the pitch: a phone in portrait, and a tablet. */
export function StackedLayout(props: BoardLayoutProps): ReactElement {
  const { width, isTablet } = useWindowLayout();
  const phonePadding = width < FULL_MARGIN_WIDTH ? spacing.sm : spacing.md;
  return (
    <Screen
      isKeyboardAvoided={false}
      maxWidth="100%"
      contentStyle={[styles.stackedContent, { padding: isTablet ? spacing.lg : phonePadding }]}
      header={
        <Header title={props.title} onBack={props.onBack}>
          <UndoRedoButtons editor={props.editor} />
          <SaveButton size="small" onPress={props.onSave} />
        </Header>
      }
    >
      {props.surface}
      <View style={styles.controls}>
        {props.stepsRow}
        {props.options}
        {props.toolbar}
      </View>
    </Screen>
  );
}

/** The controls are on both sides of the pitch: a phone in landscape. */
export function SideLayout(props: BoardLayoutProps): ReactElement {
  return (
    <Screen isKeyboardAvoided={false} maxWidth="100%" contentStyle={styles.sideContent}>
      {props.toolbar}
      <View style={styles.pitchColumn}>
        {props.surface}
        {props.stepsRow}
      </View>
      <View style={styles.sidePanel}>
        <View style={styles.row}>
          <IconButton icon="back" label="Back" testID="header-back" onPress={props.onBack} />
          <UndoRedoButtons editor={props.editor} />
        </View>
        {props.options}
        <SaveButton size="small" onPress={props.onSave} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  stackedContent: { gap: spacing.sm },
  controls: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center', gap: 6 },
  sideContent: { flexDirection: 'row', padding: spacing.sm, gap: spacing.sm },
  pitchColumn: { flex: 1, gap: 6 },
  sidePanel: { width: 152, gap: spacing.xs },
});
