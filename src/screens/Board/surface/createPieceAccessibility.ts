import { AccessibilityInfo } from 'react-native';
import type { PieceAccessibility } from '../../../components/board';
import { describePiece, describePosition } from '../../../domain/board/describePiece';
import type { GestureResult } from '../../../domain/board/gesture';
import { getZoneHandle, moveZoneHandle } from '../../../domain/board/items';
import { isZone } from '../../../domain/board/pieces';
import type { PitchPoint, PitchView } from '../../../domain/board/schema';
import { clampPosition, type Piece } from '../../../domain/geometry/pitch';
import {
  addScaledVector,
  convertToMetres,
  convertToPitchPoint,
  type Vector,
} from '../../../domain/geometry/vector';

const ACTION_DISTANCE_METRES = 5;

interface DirectedAction {
  name: string;
  label: string;
  direction: Vector;
}

/** Directions are the home team's, so they are the same in both orientations. */
const MOVE_ACTIONS: DirectedAction[] = [
  { name: 'moveForward', label: 'Move forward', direction: { x: 1, y: 0 } },
  { name: 'moveBack', label: 'Move back', direction: { x: -1, y: 0 } },
  { name: 'moveLeft', label: 'Move left', direction: { x: 0, y: -1 } },
  { name: 'moveRight', label: 'Move right', direction: { x: 0, y: 1 } },
];
const RESIZE_ACTIONS: DirectedAction[] = [
  { name: 'enlarge', label: 'Make larger', direction: { x: 1, y: 1 } },
  { name: 'shrink', label: 'Make smaller', direction: { x: -1, y: -1 } },
];

function shiftPoint(point: PitchPoint, { direction }: DirectedAction): PitchPoint {
  return convertToPitchPoint(
    addScaledVector(convertToMetres(point), direction, ACTION_DISTANCE_METRES),
  );
}

/** Returns the name of piece and the screen-reader equivalents of the gestures on it. */
export function createPieceAccessibility(
  piece: Piece,
  pitchView: PitchView,
  onResult: (result: GestureResult) => void,
): PieceAccessibility {
  const directedActions = isZone(piece) ? [...MOVE_ACTIONS, ...RESIZE_ACTIONS] : MOVE_ACTIONS;

  function performAction(actionName: string): void {
    const action = directedActions.find(({ name }) => name === actionName);
    if (!action) {
      onResult({ type: 'long-press', piece });
    } else if (isZone(piece) && RESIZE_ACTIONS.includes(action)) {
      const handle = shiftPoint(getZoneHandle(piece), action);
      onResult({ type: 'resize', zone: moveZoneHandle(piece, handle, pitchView) });
    } else {
      const position = clampPosition(piece, shiftPoint(piece, action), pitchView);
      onResult({ type: 'move', piece, position });
      AccessibilityInfo.announceForAccessibility(describePosition(position));
    }
  }

  return {
    accessible: true,
    role: 'button',
    'aria-label': describePiece(piece),
    accessibilityHint: describePosition(piece),
    accessibilityActions: [
      { name: 'activate', label: 'Edit' },
      ...directedActions.map(({ name, label }) => ({ name, label })),
    ],
    onAccessibilityAction: event => performAction(event.nativeEvent.actionName),
  };
}
