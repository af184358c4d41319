import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BoardView } from '../../../components/board';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useWindowLayout,
} from '../../../design-system';
import type { PitchView, Step } from '../../../domain/board/schema';
import { createProjection } from '../../../domain/geometry/projection';

const COLUMN_COUNT = 4;

export interface Preset {
  label: string;
  step: Step;
  pitchView: PitchView;
  /** Defined for presets of which one is current. */
  isSelected?: boolean;
  onPress(): void;
}

interface PresetGridProps {
  presets: Preset[];
  labelVariant: 'number' | 'control';
}

/** A row of up to 4 cards, each with a picture of its preset. */
export function PresetGrid({ presets, labelVariant }: PresetGridProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useWindowLayout();
  const [rowWidth, setRowWidth] = useState(0);
  const cardWidth = Math.max(
    sizes.touchTarget,
    Math.floor((rowWidth - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT),
  );
  const pictureSize = { width: cardWidth - 2 * sizes.border, height: Infinity };
  const numberStyle = isNarrow ? styles.narrowNumber : styles.number;

  return (
    <View style={styles.row} onLayout={event => setRowWidth(event.nativeEvent.layout.width)}>
      {presets.map(({ label, step, pitchView, isSelected, onPress }) => (
        <Touchable
          key={label}
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-label={label}
          aria-checked={isSelected}
          style={[styles.card, { width: cardWidth }, isSelected && styles.selectedCard]}
          onPress={onPress}
        >
          <BoardView
            isSchematic
            hasFrame={false}
            step={step}
            projection={createProjection(pictureSize, 'portrait', pitchView)}
          />
          <View style={styles.caption}>
            <Text
              variant={labelVariant}
              color={isSelected ? 'onHighlight' : 'text'}
              align="center"
              maxFontSizeMultiplier={1.1}
              style={labelVariant === 'number' ? numberStyle : styles.words}
            >
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  card: {
    borderWidth: sizes.border,
    borderColor: colors.divider,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  selectedCard: { borderColor: colors.text, backgroundColor: colors.highlight },
  caption: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xs },
  number: { fontSize: 18 },
  narrowNumber: { fontSize: 15 },
  words: { fontSize: 12 },
}));
