import type { ReactElement } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { createThemedStyles, Icon, radii, spacing, Touchable } from '../../design-system';
import { addGoal, removeLatestGoal } from '../../domain/match/events';
import { getScore, getTeamName, setTeamName } from '../../domain/match/match';
import { SCORE_RANGE } from '../../domain/match/schema';
import type { Team } from '../../domain/shared/schema';
import { useServices } from '../../services/ServicesContext';
import { useCurrentMatch } from '../shared/match/useCurrentMatch';
import { LargeNumber } from './LargeNumber';
import { TeamNameInput } from './TeamNameInput';
import type { MatchDayLayout } from './useMatchDayLayout';
import { usePulseScale } from './usePulseScale';

interface TeamScoreProps {
  team: Team;
  layout: MatchDayLayout;
}

/** One team's name, score and score buttons, for a scorePanel background. */
export function TeamScore({ team, layout }: TeamScoreProps): ReactElement {
  const styles = useStyles();
  const { haptics, idGenerator } = useServices();
  const { match, editMatch } = useCurrentMatch();
  const name = getTeamName(match, team);
  const score = getScore(match, team);
  const scale = usePulseScale(score);
  const canIncrement = score < SCORE_RANGE.max;

  function incrementScore(): void {
    editMatch((current, nowMs) => addGoal(current, team, idGenerator.createId(), nowMs));
    haptics.playLightImpact();
    AccessibilityInfo.announceForAccessibility(`${name} ${score + 1}`);
  }

  function decrementScore(): void {
    editMatch(current => removeLatestGoal(current, team));
    AccessibilityInfo.announceForAccessibility(`${name} ${score - 1}`);
  }

  function changeName(newName: string): void {
    editMatch(current => setTeamName(current, team, newName), { isDebounced: true });
  }

  return (
    <View style={styles.team}>
      <TeamNameInput
        team={team}
        name={name}
        fontSize={layout.nameFontSize}
        onChangeName={changeName}
      />
      <Touchable
        aria-label={`${name} score: ${score}`}
        accessibilityHint={canIncrement ? 'Adds a goal' : undefined}
        style={[styles.score, layout.arrangement === 'stacked' && styles.bottomAlignedScore]}
        testID={`${team}-score`}
        onPress={canIncrement ? incrementScore : undefined}
      >
        <Animated.View style={{ transform: [{ scale }] }}>
          <LargeNumber fontSize={layout.scoreFontSize} color="onScorePanel">
            {score}
          </LargeNumber>
        </Animated.View>
      </Touchable>
      <View style={[styles.buttons, { height: layout.buttonHeight }]}>
        <Touchable
          aria-label={`Remove goal for ${name}`}
          isDisabled={score <= SCORE_RANGE.min}
          style={[styles.button, styles.decrement]}
          testID={`${team}-score-decrement`}
          onPress={decrementScore}
        >
          <Icon name="subtract" size={26} color="onScorePanel" />
        </Touchable>
        <Touchable
          aria-label={`Add goal for ${name}`}
          isDisabled={!canIncrement}
          style={[styles.button, styles.increment]}
          testID={`${team}-score-increment`}
          onPress={incrementScore}
        >
          <Icon name="add" size={28} color="scorePanel" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  team: { flex: 1, gap: spacing.xs },
  score: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // Keeps both scores level when an error appears beneath one name.
  bottomAlignedScore: { justifyContent: 'flex-end' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
  decrement: { flex: 2, backgroundColor: colors.scorePanelMuted },
  increment: { flex: 3, backgroundColor: colors.onScorePanel },
}));
