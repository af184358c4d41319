import type { ReactElement } from 'react';
import { Text, type TextProps } from '../primitives/Text';

/** The small heading above a group of rows or controls. */
export function SectionLabel(props: TextProps): ReactElement {
  return <Text variant="label" color="textSubdued" role="heading" {...props} />;
}
