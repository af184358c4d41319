import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, DoubleTapGuard } from '../../../design-system';

export interface SheetAction {
  label: string;
  onPress(): void;
  isBusy?: boolean;
  isDisabled?: boolean;
}

interface SheetActionsProps {
  secondary?: SheetAction;
  primary?: SheetAction;
}

/** The footer of a Sheet. The primary action takes the width that the secondary one leaves. */
export function SheetActions({ secondary, primary }: SheetActionsProps): ReactElement {
  return (
    <>
      {secondary && <Button {...secondary} variant="secondary" style={!primary && styles.fill} />}
      {primary && <Button {...primary} testID="dialog-confirm" style={styles.fill} />}
      <DoubleTapGuard contentKey={`${secondary?.label} ${primary?.label}`} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
