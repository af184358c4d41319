import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  PressableCard,
  radii,
  sizes,
  spacing,
  Text,
  useWindowLayout,
} from '../../design-system';
import { BoardPicture } from './BoardPicture';

export function BoardCard({ onPress }: { onPress(): void }): ReactElement {
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  return (
    <PressableCard style={styles.card} testID="open-board" onPress={onPress}>
      <BoardPicture />
      <View style={[styles.caption, isTablet && styles.tabletCaption]}>
        <View style={styles.texts}>
          <Text variant="title">Tactics Board</Text>
          <Text variant="caption" color="textSubdued">
            Draw formations and set plays
          </Text>
        </View>
        <View style={styles.iconBox}>
          <Icon name="edit" color="onPrimary" />
        </View>
      </View>
    </PressableCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flexGrow: 1 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.border,
    borderTopColor: colors.outline,
  },
  tabletCaption: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  texts: { flex: 1 },
  iconBox: {
    padding: 9,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.sm,
    backgroundColor: colors.primary,
  },
}));
