import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps, type ViewProps } from 'react-native';
import { getVisibleBounds, isInsideBounds, type Piece } from '../../../domain/geometry/pitch';
import type { Projection } from '../../../domain/geometry/projection';
import { MovablePiece, PlayingPiece, StaticPiece, type PieceHandle } from '../pieces/PieceViews';
import type { Transition } from '../playback/usePlayback';

export type PieceAccessibility = AccessibilityProps & Pick<ViewProps, 'onAccessibilityAction'>;

interface PieceLayerProps {
  /** From back to front. */
  pieces: Piece[];
  projection: Projection;
  isSubject: boolean;
  isSchematic: boolean;
  handles: Map<string, PieceHandle>;
  transition?: Transition | null;
  getPieceAccessibility?(piece: Piece): PieceAccessibility;
}

function getTestId(piece: Piece): string {
  return 'kind' in piece ? piece.kind : `token-${piece.team}-${piece.number ?? piece.label}`;
}

/** Draws the pieces whose centre is in the visible part of the pitch, and those in motion. */
export function PieceLayer({
  pieces,
  projection,
  isSubject,
  isSchematic,
  handles,
  transition,
  getPieceAccessibility,
}: PieceLayerProps): ReactElement {
  const bounds = getVisibleBounds(projection.pitchView);

  function renderPiece(piece: Piece): ReactElement | null {
    const path = transition?.paths.get(piece.id);
    if (!path && !isInsideBounds(piece, bounds)) {
      return null;
    }
    if (!isSubject) {
      return (
        <StaticPiece
          key={piece.id}
          piece={piece}
          projection={projection}
          isSchematic={isSchematic}
        />
      );
    }
    const viewProps = { testID: getTestId(piece), ...getPieceAccessibility?.(piece) };
    const pieceProps = { piece, projection, viewProps };
    return transition && path ? (
      <PlayingPiece key={piece.id} {...pieceProps} path={path} progress={transition.progress} />
    ) : (
      <MovablePiece key={piece.id} {...pieceProps} handles={handles} />
    );
  }

  return <View style={styles.layer}>{pieces.map(renderPiece)}</View>;
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' } });
