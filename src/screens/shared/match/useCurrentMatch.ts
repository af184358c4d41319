import { useCallback, useMemo } from 'react';
import { createMatch } from '../../../domain/match/match';
import type { Match } from '../../../domain/match/schema';
import { useServices } from '../../../services/ServicesContext';
import { useMatchStore, useSettingsStore } from '../../../state/hooks';
import { selectUnfinishedMatch, type MatchUpdate } from '../../../state/matchStore';

interface CurrentMatch {
  /** The unfinished match, or an unsaved 0–0 match with the defaults of the settings. */
  match: Match;
  /** False until the first edit has created the match. */
  isCreated: boolean;
  /** Applies update to the latest value and autosaves. Pass isDebounced for typed text. */
  editMatch(update: MatchUpdate, options?: { isDebounced: boolean }): void;
}

/** Returns the match that Match Day and the Line-up screen show. Reading it creates nothing. */
export function useCurrentMatch(): CurrentMatch {
  const { idGenerator } = useServices();
  const settings = useSettingsStore(state => state.record);
  const unfinishedMatch = useMatchStore(selectUnfinishedMatch);
  const updateCurrentMatch = useMatchStore(state => state.updateCurrentMatch);
  const unsavedMatch = useMemo(() => createMatch('unsaved', settings, 0), [settings]);

  const editMatch = useCallback<CurrentMatch['editMatch']>(
    (update, options) =>
      updateCurrentMatch(
        update,
        nowMs => createMatch(idGenerator.createId(), settings, nowMs),
        options,
      ),
    [updateCurrentMatch, idGenerator, settings],
  );

  return { match: unfinishedMatch ?? unsavedMatch, isCreated: unfinishedMatch !== null, editMatch };
}
