import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  type IconName,
} from '../../../design-system';
import { ITEM_LABELS } from '../../../domain/board/describePiece';
import { DEFAULT_ZONE, type ItemContent } from '../../../domain/board/items';

interface EquipmentRowProps {
  onAddItem(content: ItemContent): void;
  onAddNote(): void;
}

export function EquipmentRow({ onAddItem, onAddNote }: EquipmentRowProps): ReactElement {
  const styles = useStyles();
  const tiles: { kind: ItemContent['kind']; icon: IconName; onPress(): void }[] = [
    { kind: 'ball', icon: 'ball', onPress: () => onAddItem({ kind: 'ball' }) },
    { kind: 'cone', icon: 'cone', onPress: () => onAddItem({ kind: 'cone' }) },
    { kind: 'mini-goal', icon: 'goal', onPress: () => onAddItem({ kind: 'mini-goal' }) },
    { kind: 'zone', icon: 'zone', onPress: () => onAddItem(DEFAULT_ZONE) },
    { kind: 'note', icon: 'note', onPress: onAddNote },
  ];
  return (
    <View style={styles.row}>
      {tiles.map(({ kind, icon, onPress }) => (
        <Touchable key={kind} aria-label={ITEM_LABELS[kind]} style={styles.tile} onPress={onPress}>
          <Icon name={icon} size={24} />
          <Text variant="control" align="center" style={styles.label}>
            {ITEM_LABELS[kind]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  label: { fontSize: 12 },
}));
