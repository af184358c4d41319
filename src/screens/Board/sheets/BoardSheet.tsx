import type { ReactElement } from 'react';
import { addItem, removeItem, setNoteText, type ItemContent } from '../../../domain/board/items';
import { isToken } from '../../../domain/board/pieces';
import type { Piece } from '../../../domain/geometry/pitch';
import type { Orientation } from '../../../domain/tactic/schema';
import { TacticNameSheet } from '../../shared/tactic/TacticNameSheet';
import type { BoardTransform, Editor } from '../hooks/useBoardEditor';
import { FormationSheet } from './FormationSheet';
import { ItemSheet } from './ItemSheet';
import { MoreSheet } from './MoreSheet';
import { NoteSheet } from './NoteSheet';
import { StepSheet } from './StepSheet';
import { TokenSheet } from './TokenSheet';

export type SheetRequest =
  { name: 'formation' | 'more' | 'new-note' | 'save' | 'step' } | { name: 'piece'; piece: Piece };

interface BoardSheetProps {
  request: SheetRequest;
  editor: Editor;
  /** Undefined for a board that was never saved. */
  tacticName: string | undefined;
  orientation: Orientation;
  onSave(name: string): Promise<void>;
  onItemAdded(): void;
  /** Receives null to close the sheet. */
  onChangeSheet(request: SheetRequest | null): void;
}

/** Shows the sheet that request names. An edit closes it, so that the result is visible. */
export function BoardSheet({
  request,
  editor,
  tacticName,
  orientation,
  onSave,
  onItemAdded,
  onChangeSheet,
}: BoardSheetProps): ReactElement {
  const { board, stepIndex } = editor;
  const closeSheet = (): void => onChangeSheet(null);

  function applyEdit(transformBoard: BoardTransform, nextStepIndex?: number): void {
    editor.editBoard(transformBoard, nextStepIndex);
    closeSheet();
  }

  function applyNewItem(content: ItemContent): void {
    applyEdit(() => addItem(board, stepIndex, content));
    onItemAdded();
  }

  function renderPieceSheet(piece: Piece): ReactElement {
    if (isToken(piece)) {
      return <TokenSheet token={piece} onEdit={applyEdit} onClose={closeSheet} />;
    }
    const props = {
      onDelete: () => applyEdit(() => removeItem(board, stepIndex, piece)),
      onClose: closeSheet,
    };
    return piece.kind === 'note' ? (
      <NoteSheet
        {...props}
        initialText={piece.text}
        onSubmit={text => applyEdit(() => setNoteText(board, stepIndex, piece, text))}
      />
    ) : (
      <ItemSheet {...props} item={piece} onDuplicate={() => applyNewItem(piece)} />
    );
  }

  switch (request.name) {
    case 'piece':
      return renderPieceSheet(request.piece);
    case 'formation':
      return <FormationSheet board={board} onEdit={applyEdit} onClose={closeSheet} />;
    case 'step':
      return <StepSheet editor={editor} onEdit={applyEdit} onClose={closeSheet} />;
    case 'new-note':
      return (
        <NoteSheet
          initialText=""
          onSubmit={text => applyNewItem({ kind: 'note', text })}
          onClose={closeSheet}
        />
      );
    case 'more':
      return (
        <MoreSheet
          editor={editor}
          tacticName={tacticName}
          orientation={orientation}
          onEdit={applyEdit}
          onAddItem={applyNewItem}
          onAddNote={() => onChangeSheet({ name: 'new-note' })}
          onClose={closeSheet}
        />
      );
    case 'save':
      return (
        <TacticNameSheet
          title="Save tactic"
          initialName={tacticName ?? ''}
          onSubmit={async name => {
            await onSave(name);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      );
  }
}
