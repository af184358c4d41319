import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  PressableCard,
  spacing,
  Text,
  useWindowLayout,
  type IconName,
} from '../../design-system';

interface MenuTileProps {
  icon: IconName;
  title: string;
  caption: string;
  isHighlighted?: boolean;
  testID: string;
  onPress(): void;
}

export function MenuTile({
  icon,
  title,
  caption,
  isHighlighted = false,
  testID,
  onPress,
}: MenuTileProps): ReactElement {
  const { isNarrow, isShort, isTablet } = useWindowLayout();
  const color = isHighlighted ? 'onHighlight' : 'text';
  return (
    <PressableCard
      background={isHighlighted ? 'highlight' : 'surface'}
      style={styles.tile}
      contentStyle={[
        styles.content,
        isShort && styles.shortContent,
        isNarrow && styles.narrowContent,
        isTablet && styles.tabletContent,
      ]}
      testID={testID}
      onPress={onPress}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={isTablet ? 40 : 28} color={color} />
      </View>
      <View>
        <Text variant={isNarrow ? 'heading' : 'title'} color={color}>
          {title}
        </Text>
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.5}
          color={isHighlighted ? 'onHighlight' : 'textSubdued'}
        >
          {caption}
        </Text>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 0, minHeight: 88 },
  content: { justifyContent: 'space-between', gap: spacing.md, padding: spacing.md },
  shortContent: { gap: 0, paddingVertical: spacing.sm },
  // The titles of both tiles stay level when only one caption has two lines.
  narrowContent: { justifyContent: 'flex-start' },
  tabletContent: { gap: spacing.xxl, padding: spacing.xl },
  icon: { alignSelf: 'flex-start' },
});
