import type { Segment } from '../../../design-system';
import { TEAM_LABELS } from '../../../domain/board/describePiece';
import { TEAMS, type Team } from '../../../domain/shared/schema';

export const TEAM_SEGMENTS: Segment<Team>[] = TEAMS.map(team => ({
  value: team,
  label: TEAM_LABELS[team],
}));
