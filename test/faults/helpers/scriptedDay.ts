import { extractBoard } from '../../../src/domain/board/extractBoard';
import { finishMatch, reopenMatch, startMatch } from '../../../src/domain/match/clock';
import { addGoal } from '../../../src/domain/match/events';
import type { Match } from '../../../src/domain/match/schema';
import { renameTactic } from '../../../src/domain/tactic/tactic';
import type { AppStores } from '../../../src/state/appStores';
import type { BackupActions, BackupFile } from '../../../src/state/backupActions';
import { createBackupFixture } from '../../fixtures/backup';
import {
  createMatchFixture,
  createSquadFixture,
  createTacticFixture,
} from '../../fixtures/records';

export interface ActionContext extends AppStores {
  backupActions: BackupActions;
  /** The files that the app has offered to save or share. */
  offeredFiles: BackupFile[];
}

/** Resolves with true if the app confirms that the change is stored. */
type UserAction = (context: ActionContext) => Promise<boolean>;

const NEW_TACTIC = createTacticFixture({ id: 'overlap', name: 'Overlap' });

/** Adds records and replaces some of stored/store-v1.json. */
const OTHER_DEVICE_BACKUP = createBackupFixture({
  squad: createSquadFixture(),
  tactics: [
    createTacticFixture({ id: 'imported', name: 'Imported' }),
    createTacticFixture({ id: 'corner', updatedAt: '2028-01-01T00:00:00.000Z' }),
  ],
  matches: [
    createMatchFixture({ id: 'imported-finished', status: 'finished' }),
    createMatchFixture({ id: 'imported-paused', status: 'paused' }),
  ],
});

function editMatch(
  { matchStore }: ActionContext,
  matchId: string,
  updateMatch: (match: Match) => Match,
  isDebounced = false,
) {
  const { matchesById, saveMatch } = matchStore.getState();
  return saveMatch(updateMatch(matchesById.get(matchId)!), { isDebounced });
}

function offerFile({ offeredFiles }: ActionContext, creation: Promise<BackupFile>) {
  return creation.then(
    file => offeredFiles.push(file) > 0,
    () => false,
  );
}

function restoreBackup({ backupActions }: ActionContext) {
  return backupActions.restoreBackup(OTHER_DEVICE_BACKUP).then(
    () => true,
    () => false,
  );
}

/** One day of use, in order, on a device that holds stored/store-v1.json. */
export const SCRIPTED_DAY: Record<string, UserAction> = {
  typeDefaultName: ({ settingsStore }) =>
    settingsStore.getState().updateRecord({ defaultAwayName: 'Rovers' }, { isDebounced: true }),
  renameSquad: ({ squadStore }) => squadStore.getState().updateRecord({ teamName: 'Lions U10' }),
  drawOnBoard: ({ draftStore, writeQueue }) => {
    draftStore.getState().saveDraft({ tacticId: null, board: extractBoard(NEW_TACTIC) });
    return writeQueue.flush();
  },
  saveBoard: ({ tacticStore, draftStore }) => {
    const isStored = tacticStore.getState().saveTactics([NEW_TACTIC]);
    draftStore.getState().clearDraft();
    return isStored;
  },
  renameOldTactic: ({ tacticStore }) => {
    const { tacticsById, saveTactics } = tacticStore.getState();
    return saveTactics([renameTactic(tacticsById.get('corner')!, 'Short corner', Date.now())]);
  },
  shareTactic: context => offerFile(context, context.backupActions.createTacticFile(NEW_TACTIC)),
  startNewMatch: ({ matchStore }) =>
    matchStore.getState().saveMatch(startMatch(createMatchFixture({ id: 'today' }), Date.now())),
  typeOpponentName: context =>
    editMatch(context, 'today', match => ({ ...match, awayName: 'Rovers' }), true),
  scoreHomeGoal: context =>
    editMatch(context, 'today', match => addGoal(match, 'home', 'goal-1', Date.now())),
  scoreAwayGoal: context =>
    editMatch(context, 'today', match => addGoal(match, 'away', 'goal-2', Date.now())),
  finishNewMatch: context => editMatch(context, 'today', match => finishMatch(match, Date.now())),
  reopenOldMatch: context => editMatch(context, 'final', reopenMatch),
  restoreAndRetry: async context => (await restoreBackup(context)) || restoreBackup(context),
  deleteReopenedMatch: ({ matchStore }) => matchStore.getState().deleteMatch('final'),
  deleteOldTactic: ({ tacticStore }) => tacticStore.getState().deleteTactic('press'),
  backUp: context => offerFile(context, context.backupActions.createBackupFile()),
  leaveForeground: ({ writeQueue }) => writeQueue.flush(),
};
