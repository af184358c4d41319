import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../primitives/Text';
import { createThemedStyles } from '../themes/createThemedStyles';
import { sizes, spacing } from '../tokens/metrics';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  onBack(): void;
  /** Actions at the right edge. */
  children?: ReactNode;
}

/** Pass it as the header of a Screen. */
export function Header({ title, onBack, children }: HeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { paddingLeft: insets.left + spacing.xs, paddingRight: insets.right + spacing.md },
      ]}
    >
      <IconButton icon="back" label="Back" testID="header-back" onPress={onBack} />
      <Text
        variant="heading"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.outline,
  },
  title: { flex: 1 },
  actions: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
