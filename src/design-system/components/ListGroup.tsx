import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../themes/createThemedStyles';
import { radii, sizes } from '../tokens/metrics';

interface ListGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An outlined box with a divider between its children. */
export function ListGroup({ style, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));
