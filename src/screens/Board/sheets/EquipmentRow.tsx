import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ItemShape } from '../../../components/board/pieces/ItemShape';
import {
  createThemedStyles,
  pitchColors,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../../design-system';
import { ITEM_LABELS } from '../../../domain/board/describePiece';
import { DEFAULT_ZONE, type ItemContent } from '../../../domain/board/items';
import { getHalfExtent } from '../../../domain/geometry/pitch';
import { createProjection, projectExtent } from '../../../domain/geometry/projection';

/** scale is in points per metre; it gives the samples a similar size. */
const TILES: { content: ItemContent; sample?: ItemContent; scale: number }[] = [
  { content: { kind: 'ball' }, scale: 8 },
  { content: { kind: 'cone' }, scale: 8 },
  { content: { kind: 'mini-goal' }, scale: 5.5 },
  { content: DEFAULT_ZONE, sample: { kind: 'zone', sizeX: 0.05, sizeY: 0.1 }, scale: 5 },
  { content: { kind: 'note', text: '•••' }, scale: 6 },
];

function ItemSample({ content, scale }: { content: ItemContent; scale: number }): ReactElement {
  const item = { ...content, id: 'sample', x: 0, y: 0.5 };
  const projection = { ...createProjection({ width: 1, height: 1 }, 'portrait'), scale };
  const { width, height } = projectExtent(getHalfExtent(item), projection);
  return (
    <View aria-hidden style={{ width: 2 * width, height: 2 * height }}>
      <ItemShape item={item} projection={projection} />
    </View>
  );
}

interface EquipmentRowProps {
  onAddItem(content: ItemContent): void;
  onAddNote(): void;
}

export function EquipmentRow({ onAddItem, onAddNote }: EquipmentRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {TILES.map(({ content, sample = content, scale }) => (
        <Touchable
          key={content.kind}
          aria-label={ITEM_LABELS[content.kind]}
          style={styles.tile}
          onPress={content.kind === 'note' ? onAddNote : () => onAddItem(content)}
        >
          <View style={styles.grass}>
            <ItemSample content={sample} scale={scale} />
          </View>
          <Text variant="control" align="center" maxFontSizeMultiplier={1.1} style={styles.label}>
            {ITEM_LABELS[content.kind]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  tile: {
    flex: 1,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  grass: {
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: pitchColors.stripeDark,
  },
  label: { paddingVertical: spacing.xs, fontSize: 12 },
}));
