import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, createThemedStyles, spacing, Text } from '../../design-system';
import type { SeasonRecord } from '../../domain/season/results';

/** The compact sizes fit four digits on the narrowest phone. */
const FONT_SIZES = { regular: { outcome: 56, total: 26 }, compact: { outcome: 32, total: 19 } };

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
  const fontSizes = record.played < 100 ? FONT_SIZES.regular : FONT_SIZES.compact;
  const goalDifference = formatGoalDifference(record.goalsFor - record.goalsAgainst);
  return (
    <Card background="scorePanel" contentStyle={styles.panel}>
      <Text
        variant="name"
        color="onScorePanel"
        role="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
      >
        {teamName}
      </Text>
      <View style={styles.figures}>
        <Figure label="Won" value={record.won} fontSize={fontSizes.outcome} />
        <Figure label="Drawn" value={record.drawn} fontSize={fontSizes.outcome} />
        <Figure label="Lost" value={record.lost} fontSize={fontSizes.outcome} />
      </View>
      <View style={styles.divider} />
      <View style={styles.figures}>
        <Figure label="Played" value={record.played} fontSize={fontSizes.total} />
        <Figure label="For" value={record.goalsFor} fontSize={fontSizes.total} />
        <Figure label="Against" value={record.goalsAgainst} fontSize={fontSizes.total} />
        <Figure label="Diff" value={goalDifference} fontSize={fontSizes.total} />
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
