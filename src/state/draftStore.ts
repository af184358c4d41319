import { createStore, type StoreApi } from 'zustand';
import type { Draft } from '../domain/tactic/schema';
import { encodeRecord } from '../persistence/recordCodec';
import { DRAFT_RECORD } from '../persistence/recordTypes';
import type { StoreContext } from './storeContext';

export interface DraftState {
  draft: Draft | null;
  /** The write is debounced. */
  saveDraft(draft: Draft): void;
  clearDraft(): void;
}

export function createDraftStore({ writeQueue }: StoreContext): StoreApi<DraftState> {
  return createStore<DraftState>((set, get) => ({
    draft: null,

    saveDraft(draft) {
      set({ draft });
      writeQueue.write(DRAFT_RECORD.key, encodeRecord(draft), { isDebounced: true });
    },

    clearDraft() {
      if (get().draft) {
        set({ draft: null });
        writeQueue.remove(DRAFT_RECORD.key);
      }
    },
  }));
}
