import { createLargeMatches, createLongMatches, createSeasonMatches } from './matches';
import { LONG_SQUAD, SEASON_SQUAD } from './squad';
import { createStoreEntries } from './storeEntries';
import { createLargeTactics, createLongTactics, createSeasonTactics } from './tactics';

/** Returns the Store entries of the ?sample switch. */
export function createSampleEntries(sampleName: string, nowMs: number): Record<string, string> {
  switch (sampleName) {
    case 'season':
      return createStoreEntries({
        tactics: createSeasonTactics(nowMs),
        matches: createSeasonMatches(nowMs),
        squad: SEASON_SQUAD,
        settings: {
          defaultHomeName: SEASON_SQUAD.teamName,
          halfLengthMinutes: 25,
          extraTimeLengthMinutes: 10,
        },
      });
    case 'long':
      return createStoreEntries({
        tactics: createLongTactics(nowMs),
        matches: createLongMatches(nowMs),
        squad: LONG_SQUAD,
        settings: { defaultHomeName: LONG_SQUAD.teamName, defaultAwayName: LONG_SQUAD.teamName },
      });
    case 'large':
      return createStoreEntries({
        tactics: createLargeTactics(nowMs),
        matches: createLargeMatches(nowMs),
        squad: SEASON_SQUAD,
      });
    case 'damaged':
      return {
        'tactic:truncated': '{"formatVersion":1,"na',
        'tactic:newer': '{"formatVersion":99}',
      };
    default:
      throw new RangeError(
        `sample must be season, long, large or damaged, received "${sampleName}"`,
      );
  }
}
