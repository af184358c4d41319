import { createStore, type StoreApi } from 'zustand';
import { finishMatch } from '../domain/match/clock';
import { isUnfinished } from '../domain/match/match';
import type { Match } from '../domain/match/schema';
import { getNextUpdatedAt } from '../domain/shared/timestamp';
import { encodeRecord } from '../persistence/recordCodec';
import { getRecordKey, MATCH_RECORDS, UNFINISHED_MATCH_RECORD } from '../persistence/recordTypes';
import type { WriteOptions } from '../persistence/writeQueue';
import { omitRecord, putRecords, type RecordMap } from './recordMap';
import type { StoreContext } from './storeContext';

/** Returns the changed match, or match itself if nothing changes. */
export type MatchUpdate = (match: Match, nowMs: number) => Match;

export interface MatchState {
  matchesById: RecordMap<Match>;
  /** The one match that is live or paused. */
  unfinishedMatchId: string | null;
  /** Adds or replaces match and sets its updatedAt. If it is unfinished, any other is finished. */
  saveMatch(match: Match, options?: WriteOptions): Promise<boolean>;
  /** Applies update to the latest value of a match. It has no effect if that match was deleted. */
  updateMatch(matchId: string, update: MatchUpdate): void;
  /**
   * Applies update to the unfinished match. If there is none, it is applied to the result of
   * createNewMatch, which is saved only if update changes it.
   */
  updateCurrentMatch(
    update: MatchUpdate,
    createNewMatch: (nowMs: number) => Match,
    options?: WriteOptions,
  ): void;
  deleteMatch(matchId: string): Promise<boolean>;
  /** Adds matches that were read from the Store. See mergeMatches. */
  addLoadedMatches(matches: Match[]): void;
  /** Adds or replaces matches from a backup file, keeping their updatedAt. See mergeMatches. */
  importMatches(matches: Match[]): Promise<boolean>;
}

export function selectUnfinishedMatch({
  matchesById,
  unfinishedMatchId,
}: MatchState): Match | null {
  return unfinishedMatchId === null ? null : (matchesById.get(unfinishedMatchId) ?? null);
}

export function createMatchStore({ writeQueue, clock }: StoreContext): StoreApi<MatchState> {
  return createStore<MatchState>((set, get) => {
    function writeMatch(match: Match, options?: WriteOptions): Promise<boolean> {
      return writeQueue.write(getRecordKey(MATCH_RECORDS, match.id), encodeRecord(match), options);
    }

    function setMatches(matchesById: RecordMap<Match>, unfinishedMatchId: string | null): void {
      if (unfinishedMatchId !== get().unfinishedMatchId) {
        writeQueue.write(UNFINISHED_MATCH_RECORD.key, encodeRecord({ matchId: unfinishedMatchId }));
      }
      set({ matchesById, unfinishedMatchId });
    }

    function applyUpdate(match: Match, update: MatchUpdate, options?: WriteOptions): void {
      const updatedMatch = update(match, clock.getNowMs());
      if (updatedMatch !== match) {
        get().saveMatch(updatedMatch, options);
      }
    }

    /**
     * Adds matches and keeps one match unfinished: the current one, or else the one that changed
     * last. Any other is finished as of its last change, so that its clock gains no idle time.
     */
    function mergeMatches(matches: Match[]): void {
      const matchesById = putRecords(get().matchesById, matches);
      const unfinishedMatches = Array.from(matchesById.values())
        .filter(isUnfinished)
        .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
      const keptMatch =
        unfinishedMatches.find(({ id }) => id === get().unfinishedMatchId) ?? unfinishedMatches[0];
      const finishedMatches = unfinishedMatches
        .filter(match => match !== keptMatch)
        .map(match => finishMatch(match, Date.parse(match.updatedAt)));
      finishedMatches.forEach(match => writeMatch(match));
      setMatches(putRecords(matchesById, finishedMatches), keptMatch?.id ?? null);
    }

    return {
      matchesById: new Map(),
      unfinishedMatchId: null,

      saveMatch(match, options) {
        const nowMs = clock.getNowMs();
        const previousUnfinishedMatch = selectUnfinishedMatch(get());
        if (
          isUnfinished(match) &&
          previousUnfinishedMatch &&
          previousUnfinishedMatch.id !== match.id
        ) {
          get().saveMatch(finishMatch(previousUnfinishedMatch, nowMs));
        }
        const savedMatch = { ...match, updatedAt: getNextUpdatedAt(match.updatedAt, nowMs) };
        const isStored = writeMatch(savedMatch, options);
        const { matchesById, unfinishedMatchId } = get();
        const otherUnfinishedMatchId = unfinishedMatchId === match.id ? null : unfinishedMatchId;
        setMatches(
          putRecords(matchesById, [savedMatch]),
          isUnfinished(match) ? match.id : otherUnfinishedMatchId,
        );
        return isStored;
      },

      updateMatch(matchId, update) {
        const match = get().matchesById.get(matchId);
        if (match) {
          applyUpdate(match, update);
        }
      },

      updateCurrentMatch(update, createNewMatch, options) {
        const match = selectUnfinishedMatch(get()) ?? createNewMatch(clock.getNowMs());
        applyUpdate(match, update, options);
      },

      deleteMatch(matchId) {
        const isRemoved = writeQueue.remove(getRecordKey(MATCH_RECORDS, matchId));
        const { matchesById, unfinishedMatchId } = get();
        setMatches(
          omitRecord(matchesById, matchId),
          unfinishedMatchId === matchId ? null : unfinishedMatchId,
        );
        return isRemoved;
      },

      addLoadedMatches: mergeMatches,

      async importMatches(matches) {
        const writes = matches.map(match => writeMatch(match));
        mergeMatches(matches);
        return (await Promise.all(writes)).every(Boolean);
      },
    };
  });
}
