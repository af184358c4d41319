import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Badge,
  createThemedStyles,
  Icon,
  radii,
  sizes,
  spacing,
  teamAccentColors,
  Text,
  Touchable,
} from '../../../design-system';
import { getTeamName } from '../../../domain/match/match';
import type { Match, ShootOutKick } from '../../../domain/match/schema';
import {
  getNextKickingTeam,
  getShootOutKicks,
  getShootOutScore,
} from '../../../domain/match/shootOut';
import type { Team } from '../../../domain/shared/schema';

/** Empty marks are drawn up to this count. Further kicks add marks. */
const REGULAR_KICK_COUNT = 5;

interface ShootOutTeamProps {
  match: Match;
  team: Team;
  onAddKick(kick: ShootOutKick): void;
}

function formatOutcome(isScored: boolean): string {
  return isScored ? 'Scored' : 'Missed';
}

function KickMarks({ kicks }: { kicks: ShootOutKick[] }): ReactElement {
  const styles = useStyles();
  const marks = Array.from(
    { length: Math.max(kicks.length, REGULAR_KICK_COUNT) },
    (_, index) => kicks[index],
  );
  const outcomes = kicks.map(kick => formatOutcome(kick.isScored)).join(', ');
  return (
    <View accessible role="img" aria-label={outcomes || 'No kicks yet'} style={styles.marks}>
      {marks.map((kick, index) => (
        <View
          key={index}
          style={[styles.mark, kick && (kick.isScored ? styles.scoredMark : styles.missedMark)]}
        >
          {kick && <Icon name={kick.isScored ? 'confirm' : 'close'} size={14} color="scorePanel" />}
        </View>
      ))}
    </View>
  );
}

/** One team's shoot-out score, kicks and buttons, for a scorePanel background. */
export function ShootOutTeam({ match, team, onAddKick }: ShootOutTeamProps): ReactElement {
  const styles = useStyles();
  const teamName = getTeamName(match, team);

  function renderButton(isScored: boolean): ReactElement {
    const color = isScored ? 'scorePanel' : 'onScorePanel';
    return (
      <Touchable
        aria-label={`${formatOutcome(isScored)} by ${teamName}`}
        style={[styles.button, isScored && styles.scoredButton]}
        testID={`${team}-kick-${isScored ? 'scored' : 'missed'}`}
        onPress={() => onAddKick({ team, isScored })}
      >
        <Icon name={isScored ? 'confirm' : 'close'} size={20} color={color} />
        <Text variant="button" color={color}>
          {formatOutcome(isScored)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.team}>
      <View style={styles.row}>
        <View style={[styles.teamBar, { backgroundColor: teamAccentColors[team] }]} />
        <View style={styles.summary}>
          <View style={styles.row}>
            <Text variant="rowTitle" color="onScorePanel" numberOfLines={1} style={styles.name}>
              {teamName}
            </Text>
            {getNextKickingTeam(match) === team && <Badge label="Next" tone="highlight" />}
          </View>
          <KickMarks kicks={getShootOutKicks(match, team)} />
        </View>
        <Text
          variant="number"
          color="onScorePanel"
          style={styles.score}
          testID={`${team}-shoot-out-score`}
        >
          {getShootOutScore(match)?.[team] ?? 0}
        </Text>
      </View>
      <View style={styles.row}>
        {renderButton(false)}
        {renderButton(true)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  team: { flexGrow: 1, flexBasis: 240, justifyContent: 'space-between', gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  teamBar: { width: 4, alignSelf: 'stretch', borderRadius: radii.pill },
  summary: { flex: 1, gap: spacing.xs, paddingLeft: spacing.xs },
  name: { flexShrink: 1 },
  score: { fontSize: 48 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.scorePanelMuted,
    borderRadius: radii.pill,
  },
  scoredMark: { borderWidth: 0, backgroundColor: colors.positiveOnScorePanel },
  missedMark: { borderWidth: 0, backgroundColor: colors.negativeOnScorePanel },
  button: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.scorePanelMuted,
  },
  scoredButton: { backgroundColor: colors.onScorePanel },
}));
