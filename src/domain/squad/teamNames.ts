import { createSearchKey } from '../text/text';
import type { Squad } from './schema';

export type TeamNames = Pick<Squad, 'teamName' | 'formerTeamNames'>;

/** Returns teamName, then formerTeamNames. An empty teamName is omitted. */
export function listTeamNames({ teamName, formerTeamNames = [] }: TeamNames): string[] {
  return [teamName, ...formerTeamNames].filter(name => name !== '');
}

/** Returns the names of a team that is now called teamName and was called otherNames before. */
export function createTeamNames(teamName: string, otherNames: string[]): TeamNames {
  const nameKeys = [teamName, ...otherNames].map(createSearchKey);
  const formerTeamNames = otherNames.filter(
    (name, index) => nameKeys.indexOf(createSearchKey(name)) === index + 1,
  );
  return { teamName, formerTeamNames: formerTeamNames.length > 0 ? formerTeamNames : undefined };
}
