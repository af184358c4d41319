import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MatchClock } from '../../../components/match/MatchClock';
import { ScoreLine } from '../../../components/match/ScoreLine';
import { StatusBadge } from '../../../components/match/StatusBadge';
import {
  createThemedStyles,
  Icon,
  PressableCard,
  radii,
  sizes,
  spacing,
  Text,
  useWindowLayout,
} from '../../../design-system';
import { hasKickedOff } from '../../../domain/match/match';
import { getPeriod, PERIOD_NAMES } from '../../../domain/match/periods';
import { useMatchStore } from '../../../state/hooks';
import { selectUnfinishedMatch } from '../../../state/matchStore';

/** Opens the unfinished match in Match Day. Renders nothing unless a match is unfinished. */
export function ResumeMatchCard(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isShort } = useWindowLayout();
  const match = useMatchStore(selectUnfinishedMatch);
  if (match === null) {
    return null;
  }
  return (
    <PressableCard
      background="scorePanel"
      contentStyle={isShort ? styles.shortContent : styles.content}
      testID="resume-card"
      onPress={() => navigation.navigate('MatchDay')}
    >
      <View style={styles.statusRow}>
        <StatusBadge status={match.status} isOnScorePanel />
        <Text variant="label" color="onScorePanelSubdued" numberOfLines={1} style={styles.period}>
          {hasKickedOff(match) ? PERIOD_NAMES[getPeriod(match)] : 'Not started'}
        </Text>
        <MatchClock
          match={match}
          color={match.status === 'live' ? 'highlight' : 'onScorePanel'}
          style={styles.clock}
        />
      </View>
      <ScoreLine match={match} scoreFontSize={isShort ? 36 : 48} />
      <View style={[styles.action, !isShort && styles.tallAction]}>
        <Text variant="button" color="onHighlight">
          Resume match
        </Text>
        <Icon name="forward" size={20} color="onHighlight" />
      </View>
    </PressableCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    gap: spacing.xs,
  },
  shortContent: { padding: spacing.md, paddingTop: spacing.sm, gap: spacing.xs },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  period: { flex: 1 },
  clock: { fontSize: 24 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: 6,
    borderRadius: radii.xs,
    backgroundColor: colors.highlight,
  },
  tallAction: { minHeight: sizes.touchTarget },
}));
