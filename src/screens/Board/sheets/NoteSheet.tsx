import { useState, type ReactElement } from 'react';
import { Sheet, TextField } from '../../../design-system';
import { parseNoteText } from '../../../domain/board/items';
import { NOTE_MAX_LENGTH } from '../../../domain/board/schema';
import { countCharacters } from '../../../domain/text/text';
import { SheetButtons } from './SheetButtons';

interface NoteSheetProps {
  /** Empty for a new note. */
  initialText: string;
  onSubmit(text: string): void;
  onDelete?(): void;
  onClose(): void;
}

export function NoteSheet({
  initialText,
  onSubmit,
  onDelete,
  onClose,
}: NoteSheetProps): ReactElement {
  const [input, setInput] = useState(initialText);
  const { value, error } = parseNoteText(input);
  const isNew = initialText === '';
  const hasChanged = input !== initialText;

  function submitNote(): void {
    if (value !== null) {
      onSubmit(value);
    }
  }

  return (
    <Sheet
      title={isNew ? 'New note' : 'Note'}
      hasUnsavedInput={hasChanged}
      onClose={onClose}
      footer={
        <SheetButtons
          submitLabel={isNew ? 'Add note' : undefined}
          canSubmit={value !== null}
          onSubmit={submitNote}
          onDelete={onDelete}
        />
      }
    >
      <TextField
        label="Text"
        detail={`${countCharacters(input)}/${NOTE_MAX_LENGTH}`}
        value={input}
        error={hasChanged ? error : null}
        placeholder="e.g. Attack the near post"
        autoFocus={isNew}
        returnKeyType="done"
        onChangeText={setInput}
        onSubmitEditing={submitNote}
      />
    </Sheet>
  );
}
