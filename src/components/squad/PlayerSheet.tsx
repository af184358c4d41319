import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import {
  Button,
  SaveButton,
  Sheet,
  spacing,
  TextField,
  useWindowLayout,
} from '../../design-system';
import {
  parsePlayerForm,
  type PlayerDetails,
  type PlayerFields,
} from '../../domain/squad/playerForm';
import { useHasLargeText } from './useHasLargeText';

const EMPTY_FIELDS: PlayerFields = { name: '', number: '' };

interface PlayerSheetProps {
  title: string;
  /** Omit it for a new player. */
  initialFields?: PlayerFields;
  /** The players whose shirt numbers are taken. */
  otherPlayers: PlayerDetails[];
  onSave(details: PlayerDetails): void;
  /** Adds an "Add another" button, which saves and then empties the fields. */
  onSaveAndContinue?(details: PlayerDetails): void;
  /** Adds a Remove button. */
  onRemove?(): void;
  onClose(): void;
}

/** The form for a player's name and shirt number. */
export function PlayerSheet({
  title,
  initialFields,
  otherPlayers,
  onSave,
  onSaveAndContinue,
  onRemove,
  onClose,
}: PlayerSheetProps): ReactElement {
  const hasFieldRow = !useHasLargeText();
  const { fontScale, isNarrow } = useWindowLayout();
  // At the medium size, Save would wrap beside "Add another".
  const buttonSize = isNarrow && fontScale > 1 ? 'small' : 'medium';
  const savedFields = initialFields ?? EMPTY_FIELDS;
  const [fields, setFields] = useState(savedFields);
  const nameInput = useRef<TextInput>(null);
  const numberInput = useRef<TextInput>(null);
  const { details, nameError, numberError } = parsePlayerForm(fields, otherPlayers);
  const isNameUntouched = initialFields === undefined && fields.name === '';

  function savePlayer(): void {
    if (details !== null) {
      onSave(details);
    }
  }

  function saveAndContinue(): void {
    if (details !== null) {
      onSaveAndContinue?.(details);
      setFields(EMPTY_FIELDS);
      nameInput.current?.focus();
    }
  }

  return (
    <Sheet
      title={title}
      hasUnsavedInput={fields.name !== savedFields.name || fields.number !== savedFields.number}
      onClose={onClose}
      footer={
        <>
          {onRemove && (
            <Button
              label="Remove"
              variant="secondaryDestructive"
              size={buttonSize}
              onPress={onRemove}
            />
          )}
          {onSaveAndContinue && (
            <Button
              label="Add another"
              variant="secondary"
              size={buttonSize}
              isDisabled={details === null}
              onPress={saveAndContinue}
            />
          )}
          <SaveButton
            size={buttonSize}
            isDisabled={details === null}
            style={styles.fill}
            onPress={savePlayer}
          />
        </>
      }
    >
      <View style={[styles.fields, hasFieldRow && styles.fieldRow]}>
        <TextField
          ref={nameInput}
          label="Name"
          value={fields.name}
          error={isNameUntouched ? null : nameError}
          autoFocus={initialFields === undefined}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          style={hasFieldRow && styles.name}
          onChangeText={name => setFields(current => ({ ...current, name }))}
          onSubmitEditing={() => numberInput.current?.focus()}
        />
        <TextField
          ref={numberInput}
          label="Number"
          value={fields.number}
          error={numberError}
          placeholder="Optional"
          inputMode="numeric"
          selectTextOnFocus
          style={hasFieldRow && styles.number}
          onChangeText={number => setFields(current => ({ ...current, number }))}
          onSubmitEditing={savePlayer}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fields: { gap: spacing.md },
  fieldRow: { flexDirection: 'row' },
  name: { flex: 3 },
  number: { flex: 2 },
});
