import { showToast } from '../../../design-system';
import type { GestureResult } from '../../../domain/board/gesture';
import { removeItem, resizeZone } from '../../../domain/board/items';
import { isToken, movePiece } from '../../../domain/board/pieces';
import { addStroke, removeStroke } from '../../../domain/board/strokes';
import type { EraseTarget } from '../../../domain/board/touchTargets';
import type { Piece } from '../../../domain/geometry/pitch';
import { useServices } from '../../../services/ServicesContext';
import { getStrokeStyle, type Pen } from '../pen';
import type { Editor } from './useBoardEditor';

/** Returns a function that applies the result of a gesture and reports if the board changed. */
export function useGestureResults(
  { editBoard }: Editor,
  pen: Pen,
  onEditPiece: (piece: Piece) => void,
): (result: GestureResult) => boolean {
  const { haptics } = useServices();

  function eraseTarget(target: EraseTarget): boolean {
    return editBoard((board, stepIndex) =>
      target.kind === 'stroke'
        ? removeStroke(board, stepIndex, target.id)
        : removeItem(board, stepIndex, target.item),
    );
  }

  return result => {
    switch (result.type) {
      case 'tap': {
        const message = isToken(result.piece) ? 'Hold a player to edit' : 'Hold to edit or delete';
        showToast({ message, tone: 'info' });
        return false;
      }
      case 'long-press':
        haptics.playLightImpact();
        onEditPiece(result.piece);
        return false;
      case 'move':
        return editBoard((board, stepIndex) =>
          movePiece(board, stepIndex, result.piece.id, result.position),
        );
      case 'resize':
        return editBoard(board => resizeZone(board, result.zone));
      case 'stroke': {
        const stroke = { ...getStrokeStyle(pen, result.kind), points: result.points };
        return editBoard((board, stepIndex) => addStroke(board, stepIndex, stroke));
      }
      case 'erase':
        return result.target !== null && eraseTarget(result.target);
    }
  };
}
