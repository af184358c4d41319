import { useMemo, useState } from 'react';
import { formatSubstitutionNotice } from '../../domain/lineup/substitutionNotice';
import type { Match } from '../../domain/match/schema';
import {
  applyEdits,
  editField,
  editTimeline,
  getRemovedGoals,
  hasMatchChanged,
  NO_EDITS,
} from '../../domain/matchEdit/edits';
import {
  parseFields,
  type FieldInputs,
  type FieldName,
  type ParsedFields,
} from '../../domain/matchEdit/fields';
import { formatRemovalNotice } from '../../domain/matchEdit/removalNotice';
import { useServices } from '../../services/ServicesContext';
import { useMatchStore } from '../../state/hooks';

export interface MatchForm {
  /** The stored match with every valid edit applied. saveEdits writes exactly this value. */
  editedMatch: Match;
  inputs: FieldInputs;
  errors: ParsedFields['errors'];
  isValid: boolean;
  hasChanges: boolean;
  /** Names the goals that saving removes, or is null if there are none. */
  removalNotice: string | null;
  /** Counts the substitutions that the edited time moves, or is null if there are none. */
  substitutionNotice: string | null;
  setInput(name: FieldName, input: string): void;
  updateTimeline(update: (match: Match) => Match): void;
  discardEdits(): void;
  /** Resolves with true once the record is written. A failed write is reported and retried. */
  saveEdits(): Promise<boolean>;
}

export function useMatchForm(storedMatch: Match): MatchForm {
  const { clock, idGenerator } = useServices();
  const saveMatch = useMatchStore(state => state.saveMatch);
  const [edits, setEdits] = useState(NO_EDITS);
  const editedMatch = useMemo(
    () => applyEdits(storedMatch, edits, () => idGenerator.createId()),
    [storedMatch, edits, idGenerator],
  );
  const { errors } = parseFields(edits.inputs);
  const isValid = Object.keys(errors).length === 0;

  return {
    editedMatch,
    inputs: edits.inputs,
    errors,
    isValid,
    hasChanges: !isValid || hasMatchChanged(storedMatch, editedMatch),
    removalNotice: formatRemovalNotice(getRemovedGoals(storedMatch, editedMatch), editedMatch),
    substitutionNotice: formatSubstitutionNotice(storedMatch.lineup, editedMatch.lineup),
    setInput(name, input) {
      const nowMs = clock.getNowMs();
      setEdits(currentEdits => editField(currentEdits, name, input, nowMs));
    },
    updateTimeline: update => setEdits(editTimeline(edits, update(editedMatch))),
    discardEdits: () => setEdits(NO_EDITS),
    saveEdits() {
      setEdits(NO_EDITS);
      return saveMatch(editedMatch);
    },
  };
}
