import { useState, type ReactElement } from 'react';
import { usePlayback } from '../../components/board';
import { useWindowLayout } from '../../design-system';
import type { Mode } from '../../domain/board/gesture';
import type { Board } from '../../domain/board/schema';
import { SideLayout, StackedLayout } from './BoardLayout';
import { useBoardEditor } from './hooks/useBoardEditor';
import { useGestureResults } from './hooks/useGestureResults';
import { useSavedTactic } from './hooks/useSavedTactic';
import { useUnsavedChanges } from './hooks/useUnsavedChanges';
import { DEFAULT_PEN } from './pen';
import { BoardSheet, type SheetRequest } from './sheets/BoardSheet';
import { BoardSurface } from './surface/BoardSurface';
import { EraseOptions, MoveOptions } from './toolbar/ModeOptions';
import { OptionGroup } from './toolbar/OptionGroup';
import { ArrowOptions, DrawOptions } from './toolbar/PenOptions';
import { StepsRow } from './toolbar/StepsRow';
import { Toolbar } from './toolbar/Toolbar';

interface BoardEditorProps {
  /** Read once, like draftBoard. Null or an unknown id opens newBoard. */
  tacticId: string | null;
  newBoard: Board;
  draftBoard: Board | undefined;
  /** True while the board only shows a draft behind the dialog that offers it. */
  isPreview: boolean;
  onBack(): void;
}

export function BoardEditor({
  tacticId,
  newBoard,
  draftBoard,
  isPreview,
  onBack,
}: BoardEditorProps): ReactElement {
  const { isLandscape, isNarrow, isTablet } = useWindowLayout();
  const { tactic, savedBoard, saveTactic, revertFailedSave } = useSavedTactic(tacticId, newBoard);
  const editor = useBoardEditor(savedBoard, draftBoard);
  const { board } = editor;
  const playback = usePlayback(board, editor.stepIndex, editor.selectStep);
  const [mode, setMode] = useState<Mode>('move');
  const [pen, setPen] = useState(DEFAULT_PEN);
  const [isStepsRowOpen, setIsStepsRowOpen] = useState(playback.stepCount > 1);
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  useUnsavedChanges(
    { tacticId: tactic?.id ?? null, board },
    savedBoard,
    !isPreview,
    revertFailedSave,
  );

  function openSheet(request: SheetRequest): void {
    playback.stop();
    setSheet(request);
  }

  function toggleStepsRow(): void {
    playback.stop();
    setIsStepsRowOpen(!isStepsRowOpen);
  }

  const applyResult = useGestureResults(editor, pen, piece => openSheet({ name: 'piece', piece }));
  const orientation = isLandscape ? 'landscape' : 'portrait';
  const isVertical = isLandscape && !isTablet;
  const Layout = isVertical ? SideLayout : StackedLayout;
  const hasHiddenSteps = !isStepsRowOpen && playback.stepCount > 1;

  return (
    <>
      <Layout
        title={tactic?.name ?? (isNarrow ? 'Board' : 'New tactic')}
        editor={editor}
        onBack={onBack}
        onSave={() => openSheet({ name: 'save' })}
        surface={
          <BoardSurface
            board={board}
            playback={playback}
            orientation={orientation}
            mode={mode}
            pen={pen}
            onResult={applyResult}
          />
        }
        stepsRow={
          isStepsRowOpen && (
            <StepsRow
              editor={editor}
              playback={playback}
              onOpenStepSheet={() => openSheet({ name: 'step' })}
            />
          )
        }
        options={
          <OptionGroup isVertical={isVertical}>
            {mode === 'move' && (
              <MoveOptions
                editor={editor}
                isVertical={isVertical}
                onOpenFormations={() => openSheet({ name: 'formation' })}
              />
            )}
            {mode === 'draw' && <DrawOptions pen={pen} onChange={setPen} isVertical={isVertical} />}
            {mode === 'arrow' && (
              <ArrowOptions pen={pen} onChange={setPen} isVertical={isVertical} />
            )}
            {mode === 'erase' && <EraseOptions editor={editor} isVertical={isVertical} />}
          </OptionGroup>
        }
        toolbar={
          <Toolbar
            isVertical={isVertical}
            mode={mode}
            stepsLabel={hasHiddenSteps ? `Step ${playback.stepIndex + 1}` : 'Steps'}
            isStepsRowOpen={isStepsRowOpen}
            onSelectMode={setMode}
            onToggleSteps={toggleStepsRow}
            onOpenMore={() => openSheet({ name: 'more' })}
          />
        }
      />
      {sheet && (
        <BoardSheet
          request={sheet}
          editor={editor}
          tacticName={tactic?.name}
          orientation={orientation}
          onSave={name => saveTactic(name, board, orientation)}
          onItemAdded={() => setMode('move')}
          onChangeSheet={setSheet}
        />
      )}
    </>
  );
}
