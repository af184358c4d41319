import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, strokeColors, Touchable } from '../../../design-system';
import { STROKE_WIDTHS } from '../../../domain/board/schema';
import type { Pen } from '../pen';

const COLOR_CHOICES = [
  { label: 'White', color: strokeColors.white },
  { label: 'Yellow', color: strokeColors.yellow },
  { label: 'Red', color: strokeColors.red },
  { label: 'Black', color: strokeColors.black },
];
const WIDTH_LABELS = { 2: 'Thin', 4: 'Medium', 8: 'Thick' };
const NEXT_WIDTHS = { 2: 4, 4: 8, 8: 2 } as const;

export interface PenProps {
  pen: Pen;
  onChange(pen: Pen): void;
}

export function ColorSwatches({
  pen,
  onChange,
  isGrid,
}: PenProps & { isGrid: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Colour" style={[styles.group, isGrid && styles.grid]}>
      {COLOR_CHOICES.map(({ label, color }) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={label}
          aria-checked={color === pen.color}
          style={styles.swatch}
          onPress={() => onChange({ ...pen, color })}
        >
          {color === pen.color && <View style={styles.selectionRing} />}
          <View style={[styles.disc, { backgroundColor: color }]} />
        </Touchable>
      ))}
    </View>
  );
}

export function WidthSwatches({ pen, onChange }: PenProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Width" style={styles.group}>
      {STROKE_WIDTHS.map(width => (
        <Touchable
          key={width}
          role="radio"
          aria-label={WIDTH_LABELS[width]}
          aria-checked={width === pen.width}
          style={styles.swatch}
          onPress={() => onChange({ ...pen, width })}
        >
          {width === pen.width && <View style={styles.selectionBox} />}
          <View style={[styles.line, { height: width }]} />
        </Touchable>
      ))}
    </View>
  );
}

/** Replaces WidthSwatches where the row has no room for them. Each press selects the next width. */
export function WidthCycleButton({ pen, onChange }: PenProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Width: ${WIDTH_LABELS[pen.width]}`}
      style={[styles.swatch, styles.cycleButton]}
      onPress={() => onChange({ ...pen, width: NEXT_WIDTHS[pen.width] })}
    >
      <View style={[styles.line, { height: pen.width }]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', justifyContent: 'center' },
  grid: { width: 2 * sizes.touchTarget, flexWrap: 'wrap', alignSelf: 'center' },
  swatch: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 30,
    height: 30,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
  selectionRing: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderWidth: sizes.border,
    borderColor: colors.text,
    borderRadius: radii.pill,
  },
  selectionBox: {
    position: 'absolute',
    width: 38,
    height: 38,
    borderWidth: sizes.border,
    borderColor: colors.text,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  line: { width: 22, borderRadius: radii.pill, backgroundColor: colors.text },
  cycleButton: {
    borderWidth: sizes.border,
    borderColor: colors.divider,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
}));
