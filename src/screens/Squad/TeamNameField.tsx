import { useState, type ReactElement } from 'react';
import { TextField } from '../../design-system';
import { TEAM_NAME_MAX_LENGTH } from '../../domain/shared/schema';
import { createTeamNames, listTeamNames } from '../../domain/squad/teamNames';
import { parseName, type FieldResult } from '../../domain/text/fields';
import { useSquadStore } from '../../state/hooks';

/** A squad needs no name, so an empty field is valid. */
function parseTeamName(text: string): FieldResult<string> {
  return text.trim() === '' ? { value: '', error: null } : parseName(text, TEAM_NAME_MAX_LENGTH);
}

/** Saves the name as it is typed. While the text is invalid, the last valid name stays stored. */
export function TeamNameField(): ReactElement {
  const squad = useSquadStore(state => state.record);
  const updateSquad = useSquadStore(state => state.updateRecord);
  const [text, setText] = useState(squad.teamName);
  // A snapshot, so that the partial names between two keystrokes do not become former names.
  const [initialNames] = useState(() => listTeamNames(squad));

  function changeText(nextText: string): void {
    setText(nextText);
    const { value } = parseTeamName(nextText);
    if (value !== null) {
      updateSquad(createTeamNames(value, initialNames), { isDebounced: true });
    }
  }

  return (
    <TextField
      label="Team name"
      value={text}
      error={parseTeamName(text).error}
      placeholder="Such as Lions"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={changeText}
    />
  );
}
