import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SaveButton, Sheet, TextField } from '../../../design-system';
import { TACTIC_NAME_MAX_LENGTH } from '../../../domain/tactic/schema';
import { parseName } from '../../../domain/text/fields';
import { countCharacters } from '../../../domain/text/text';

interface TacticNameSheetProps {
  title: string;
  /** Empty for a board that was never saved. */
  initialName: string;
  /** Receives the valid, trimmed name. The sheet stays open until the caller unmounts it. */
  onSubmit(name: string): Promise<unknown> | void;
  onClose(): void;
}

/** Asks for the name of a tactic. */
export function TacticNameSheet({
  title,
  initialName,
  onSubmit,
  onClose,
}: TacticNameSheetProps): ReactElement {
  const [input, setInput] = useState(initialName);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const name = parseName(input, TACTIC_NAME_MAX_LENGTH);

  async function submitName(): Promise<void> {
    setIsErrorVisible(true);
    if (name.value === null || isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    try {
      await onSubmit(name.value);
    } finally {
      setIsSubmitting(false);
    }
  }

  return (
    <Sheet
      title={title}
      hasUnsavedInput={input.trim() !== '' && input.trim() !== initialName}
      onClose={onClose}
      footer={
        <SaveButton
          testID="dialog-confirm"
          isDisabled={name.value === null}
          isBusy={isSubmitting}
          style={styles.saveButton}
          onPress={submitName}
        />
      }
    >
      <TextField
        label="Name"
        testID="tactic-name-input"
        placeholder="e.g. Corner A"
        detail={`${countCharacters(input)}/${TACTIC_NAME_MAX_LENGTH}`}
        value={input}
        error={isErrorVisible ? name.error : null}
        autoFocus
        selectTextOnFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={text => {
          setInput(text);
          setIsErrorVisible(true);
        }}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ saveButton: { flex: 1 } });
