import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../design-system';

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a ListGroup outline, for a virtualized list that has no view per group. */
export function RowFrame({
  isFirst,
  isLast,
  children,
}: RowPosition & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isFirst ? styles.firstFrame : styles.laterFrame,
        isLast && styles.lastFrame,
      ]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstFrame: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
  },
  // FlashList can leave a gap of up to 1 point between rows, which would break the outline.
  laterFrame: { marginTop: -1, paddingTop: 1 },
  lastFrame: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));
