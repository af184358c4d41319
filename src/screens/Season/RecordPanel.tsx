import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, createThemedStyles, spacing, Text } from '../../design-system';
import type { SeasonRecord } from '../../domain/season/results';

const LARGE_FONT_SIZE = 56;
const SMALL_FONT_SIZE = 26;

function formatGoalDifference(difference: number): string {
  return difference < 0 ? `−${-difference}` : `${difference > 0 ? '+' : ''}${difference}`;
}

interface FigureProps {
  label: string;
  value: number | string;
  fontSize: number;
}

function Figure({ label, value, fontSize }: FigureProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
      <Text
        variant="number"
        color="onScorePanel"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        style={{ fontSize }}
      >
        {value}
      </Text>
      <Text variant="label" color="onScorePanelSubdued" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

interface RecordPanelProps {
  teamName: string;
  record: SeasonRecord;
}

export function RecordPanel({ teamName, record }: RecordPanelProps): ReactElement {
  const styles = useStyles();
  const goalDifference = formatGoalDifference(record.goalsFor - record.goalsAgainst);
  return (
    <Card background="scorePanel" contentStyle={styles.panel}>
      <Text variant="name" color="onScorePanel" role="heading" align="center" numberOfLines={2}>
        {teamName}
      </Text>
      <View style={styles.figures}>
        <Figure label="Won" value={record.won} fontSize={LARGE_FONT_SIZE} />
        <Figure label="Drawn" value={record.drawn} fontSize={LARGE_FONT_SIZE} />
        <Figure label="Lost" value={record.lost} fontSize={LARGE_FONT_SIZE} />
      </View>
      <View style={styles.divider} />
      <View style={styles.figures}>
        <Figure label="Played" value={record.played} fontSize={SMALL_FONT_SIZE} />
        <Figure label="Scored" value={record.goalsFor} fontSize={SMALL_FONT_SIZE} />
        <Figure label="Let in" value={record.goalsAgainst} fontSize={SMALL_FONT_SIZE} />
        <Figure label="Diff" value={goalDifference} fontSize={SMALL_FONT_SIZE} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { gap: spacing.md, padding: spacing.lg },
  figures: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center' },
  divider: { height: 1, backgroundColor: colors.scorePanelMuted },
}));
