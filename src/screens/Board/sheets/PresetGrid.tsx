import type { ReactElement } from 'react';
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
const SHEET_MAX_WIDTH = 620;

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

/** A row of up to 4 cards, as wide as a Sheet, each with a picture of its preset. */
export function PresetGrid({ presets, labelVariant }: PresetGridProps): ReactElement {
  const styles = useStyles();
  const { width, isNarrow } = useWindowLayout();
  const rowWidth = Math.min(width, SHEET_MAX_WIDTH) - 2 * (spacing.lg + sizes.border);
  const cardWidth = Math.floor((rowWidth - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT);
  const pictureSize = { width: cardWidth - 2 * sizes.border, height: Infinity };
  const numberStyle = isNarrow ? styles.narrowNumber : styles.number;

  return (
    <View style={styles.row}>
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
