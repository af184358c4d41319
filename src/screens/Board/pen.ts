import { strokeColors } from '../../design-system';
import type { LineType, Stroke } from '../../domain/board/schema';
import type { StrokeStyle } from '../../domain/geometry/strokeShape';

/** The settings for the next stroke. */
export interface Pen extends Pick<Stroke, 'color' | 'width'> {
  lineType: LineType;
}

export const DEFAULT_PEN: Pen = { color: strokeColors.white, width: 4, lineType: 'pass' };

export function getStrokeStyle({ color, width, lineType }: Pen, kind: Stroke['kind']): StrokeStyle {
  return kind === 'arrow' ? { kind, color, width, lineType } : { kind, color, width };
}
