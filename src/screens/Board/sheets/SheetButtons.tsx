import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../design-system';

interface SheetButtonsProps {
  submitLabel: string;
  canSubmit?: boolean;
  onSubmit(): void;
  /** Without it there is no Delete button. */
  onDelete?(): void;
}

/** The footer of a sheet that edits a piece. Delete needs no confirmation, because it undoes. */
export function SheetButtons({
  submitLabel,
  canSubmit = true,
  onSubmit,
  onDelete,
}: SheetButtonsProps): ReactElement {
  return (
    <>
      {onDelete && (
        <Button label="Delete" icon="delete" variant="secondaryDestructive" onPress={onDelete} />
      )}
      <Button
        label={submitLabel}
        isDisabled={!canSubmit}
        style={styles.submit}
        onPress={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({ submit: { flex: 1 } });
