import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../domain/settings/schema';
import type { Squad } from '../domain/squad/schema';
import type { AppStores } from './appStores';
import type { LaunchState } from './launchStore';
import type { MatchState } from './matchStore';
import type { SingleRecordState } from './singleRecordStore';
import type { TacticState } from './tacticStore';

export const AppStoresContext = createContext<AppStores | null>(null);

/** Returns the stores without subscribing, for reading the latest state in an event handler. */
export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) {
    throw new Error('useAppStores requires an AppStoresContext provider');
  }
  return stores;
}

export function useLaunchStore<Slice>(selector: (state: LaunchState) => Slice): Slice {
  return useStore(useAppStores().launchStore, selector);
}

export function useTacticStore<Slice>(selector: (state: TacticState) => Slice): Slice {
  return useStore(useAppStores().tacticStore, selector);
}

export function useMatchStore<Slice>(selector: (state: MatchState) => Slice): Slice {
  return useStore(useAppStores().matchStore, selector);
}

export function useSettingsStore<Slice>(
  selector: (state: SingleRecordState<Settings>) => Slice,
): Slice {
  return useStore(useAppStores().settingsStore, selector);
}

export function useSquadStore<Slice>(selector: (state: SingleRecordState<Squad>) => Slice): Slice {
  return useStore(useAppStores().squadStore, selector);
}
