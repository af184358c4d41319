import { useEffect, useMemo, useState } from 'react';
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
import { useAppStores, useMatchStore } from '../../state/hooks';

export interface MatchForm {
  /** The stored match with every valid edit applied. saveEdits writes exactly this value. */
  editedMatch: Match;
  inputs: FieldInputs;
  errors: ParsedFields['errors'];
  isValid: boolean;
  /** Also true after a failed save, until its write is stored. */
  hasChanges: boolean;
  /** Names the goals that saving removes, or is null if there are none. */
  removalNotice: string | null;
  setInput(name: FieldName, input: string): void;
  updateTimeline(update: (match: Match) => Match): void;
  /** Also reverts a failed save, so that a retry does not store it. */
  discardEdits(): void;
  /** Resolves with true once the record is written. A failed write is reported and retried. */
  saveEdits(): Promise<boolean>;
}

export function useMatchForm(storedMatch: Match): MatchForm {
  const { clock, idGenerator } = useServices();
  const { writeQueue } = useAppStores();
  const saveMatch = useMatchStore(state => state.saveMatch);
  const [edits, setEdits] = useState(NO_EDITS);
  // A failed save changes storedMatch in memory and stays in writeQueue.
  const [matchBeforeFailedSave, setMatchBeforeFailedSave] = useState<Match | null>(null);
  const editedMatch = useMemo(
    () => applyEdits(storedMatch, edits, () => idGenerator.createId()),
    [storedMatch, edits, idGenerator],
  );
  const { errors } = parseFields(edits.inputs);
  const isValid = Object.keys(errors).length === 0;

  useEffect(
    () =>
      writeQueue.subscribe(event => {
        if (event === 'recovered') {
          setMatchBeforeFailedSave(null);
        }
      }),
    [writeQueue],
  );

  function clearChanges(): void {
    setEdits(NO_EDITS);
    setMatchBeforeFailedSave(null);
  }

  function discardEdits(): void {
    clearChanges();
    if (matchBeforeFailedSave !== null) {
      saveMatch(matchBeforeFailedSave);
    }
  }

  async function saveEdits(): Promise<boolean> {
    clearChanges();
    const isStored = await saveMatch(editedMatch);
    if (!isStored) {
      setMatchBeforeFailedSave(matchBeforeFailedSave ?? storedMatch);
    }
    return isStored;
  }

  return {
    editedMatch,
    inputs: edits.inputs,
    errors,
    isValid,
    hasChanges:
      !isValid || matchBeforeFailedSave !== null || hasMatchChanged(storedMatch, editedMatch),
    removalNotice: formatRemovalNotice(getRemovedGoals(storedMatch, editedMatch), editedMatch),
    setInput(name, input) {
      const nowMs = clock.getNowMs();
      setEdits(currentEdits => editField(currentEdits, name, input, nowMs));
    },
    updateTimeline: update => setEdits(editTimeline(edits, update(editedMatch))),
    discardEdits,
    saveEdits,
  };
}
