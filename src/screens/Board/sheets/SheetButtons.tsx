import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, SaveButton } from '../../../design-system';

interface SheetButtonsProps {
  /** Defaults to "Save". */
  submitLabel?: string;
  canSubmit: boolean;
  onSubmit(): void;
  /** Without it there is no Delete button. */
  onDelete?(): void;
}

/** The footer of a sheet that edits a piece. Delete needs no confirmation, because it undoes. */
export function SheetButtons({
  submitLabel,
  canSubmit,
  onSubmit,
  onDelete,
}: SheetButtonsProps): ReactElement {
  return (
    <>
      {onDelete && (
        <Button label="Delete" icon="delete" variant="secondaryDestructive" onPress={onDelete} />
      )}
      <SaveButton
        label={submitLabel}
        isDisabled={!canSubmit}
        style={styles.submit}
        onPress={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({ submit: { flex: 1 } });
