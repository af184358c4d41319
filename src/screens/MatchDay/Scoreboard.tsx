import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card, spacing } from '../../design-system';
import type { Team } from '../../domain/shared/schema';
import { TeamScore } from './TeamScore';
import type { MatchDayLayout } from './useMatchDayLayout';

interface ScoreboardProps {
  teams: readonly Team[];
  layout: MatchDayLayout;
  style?: StyleProp<ViewStyle>;
}

/** The ink panel with one column per element of teams. */
export function Scoreboard({ teams, layout, style }: ScoreboardProps): ReactElement {
  const padding = layout.gap + spacing.xs;
  return (
    <Card
      background="scorePanel"
      style={style}
      contentStyle={[
        styles.teams,
        {
          gap: padding,
          paddingHorizontal: padding,
          paddingBottom: padding,
          paddingTop: layout.gap - spacing.sm,
        },
      ]}
    >
      {teams.map(team => (
        <TeamScore key={team} team={team} layout={layout} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ teams: { flexDirection: 'row' } });
