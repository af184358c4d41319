import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../themes/createThemedStyles';
import { sizes } from '../tokens/metrics';

/** The unblurred shadow of its parent, as a View because boxShadow needs Android API 28. */
export function OffsetShadow({ borderRadius }: { borderRadius: number }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.shadow, { borderRadius }]} />;
}

const useStyles = createThemedStyles(colors => ({
  shadow: {
    position: 'absolute',
    top: sizes.shadowOffset,
    left: sizes.shadowOffset,
    right: -sizes.shadowOffset,
    bottom: -sizes.shadowOffset,
    backgroundColor: colors.shadow,
  },
}));
