import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardView } from '../../components/board';
import { fitName, type NameFit } from '../../components/match/fitName';
import { useTheme, teamAccentColors, Text, type TextProps } from '../../design-system';
import { EMPTY_STEP } from '../../domain/board/steps';
import { createProjection } from '../../domain/geometry/projection';
import type { ResultCardContent, ResultCardTeam } from '../../domain/history/resultCard';
import { joinScorerSummaries } from '../../domain/match/timeline';
import { TEAMS, type Team } from '../../domain/shared/schema';
import { countCharacters } from '../../domain/text/text';

/** The side of the square card, in design points. */
export const RESULT_CARD_SIZE = 540;

/** The width that a team's name shares with its score, and the width of one digit of the score. */
const NAME_AND_SCORE_WIDTH = 374;
const SCORE_DIGIT_WIDTH = 50;
const UPPERCASE_CHARACTER_WIDTH_EM = 0.54;

/** Lengths are design points multiplied by scale. */
interface ScaledProps {
  scale: number;
}

function CardText({
  fontSize,
  style,
  ...textProps
}: TextProps & { fontSize: number }): ReactElement {
  const sizeStyle = { fontSize, lineHeight: fontSize * 1.3, letterSpacing: fontSize * 0.015 };
  return <Text allowFontScaling={false} style={[sizeStyle, style]} {...textProps} />;
}

/** Returns the largest font size at which two rows with name and its scorers fit the card. */
function getMaxNameFontSize(name: string): number {
  const length = countCharacters(name);
  if (length <= 9) {
    return 60;
  }
  return length <= 13 ? 44 : 32;
}

/** A captured view cannot measure its text, so the sizes are estimated from the name's length. */
function fitTeamName({ name, score }: ResultCardTeam): NameFit {
  return fitName(name, {
    width: NAME_AND_SCORE_WIDTH - SCORE_DIGIT_WIDTH * String(score ?? '').length,
    characterWidthEm: UPPERCASE_CHARACTER_WIDTH_EM,
    minFontSize: 24,
    maxFontSize: getMaxNameFontSize(name),
  });
}

interface TeamRowProps extends ScaledProps {
  team: Team;
  content: ResultCardTeam;
  nameFontSize: number;
}

function TeamRow({ team, content, nameFontSize, scale }: TeamRowProps): ReactElement {
  return (
    <View style={[styles.teamRow, { gap: 16 * scale }]}>
      <View
        style={[styles.teamBar, { width: 8 * scale, backgroundColor: teamAccentColors[team] }]}
      />
      <View style={styles.fill}>
        <CardText
          variant="title"
          color="onScorePanel"
          align="left"
          fontSize={nameFontSize * scale}
          numberOfLines={fitTeamName(content).numberOfLines}
        >
          {content.name}
        </CardText>
        {content.scorers.length > 0 && (
          <CardText
            color="onScorePanelSubdued"
            align="left"
            fontSize={18 * scale}
            numberOfLines={3}
          >
            {joinScorerSummaries(content.scorers)}
          </CardText>
        )}
      </View>
      {content.score !== null && (
        <CardText variant="number" color="onScorePanel" fontSize={96 * scale}>
          {content.score}
        </CardText>
      )}
    </View>
  );
}

/** The image that Match Detail shares. It shows content and nothing else about the match. */
export function ResultCard({
  content,
  scale,
}: ScaledProps & { content: ResultCardContent }): ReactElement {
  const { colors } = useTheme();
  const size = RESULT_CARD_SIZE * scale;
  const nameFontSize = Math.min(...TEAMS.map(team => fitTeamName(content[team]).fontSize));
  const stripStyle = [styles.strip, { paddingHorizontal: 24 * scale, height: 52 * scale }];
  const dividerStyle = [
    styles.fill,
    { height: 2 * scale, backgroundColor: colors.scorePanelMuted },
  ];

  return (
    <View style={[styles.card, { width: size, height: size }]}>
      <View style={styles.backdrop}>
        <BoardView
          projection={createProjection({ width: Infinity, height: size }, 'landscape')}
          step={EMPTY_STEP}
          hasFrame={false}
        />
      </View>
      <View
        style={[
          styles.panel,
          {
            width: 468 * scale,
            borderWidth: 3 * scale,
            borderRadius: 10 * scale,
            borderColor: colors.outline,
            backgroundColor: colors.scorePanel,
          },
        ]}
      >
        <View style={[stripStyle, { backgroundColor: colors.highlight }]}>
          <CardText variant="title" color="onHighlight" fontSize={28 * scale}>
            {content.heading}
          </CardText>
          <CardText variant="label" color="onHighlight" fontSize={17 * scale}>
            {content.date}
          </CardText>
        </View>
        <View style={{ padding: 24 * scale, gap: 12 * scale }}>
          <TeamRow team="home" content={content.home} nameFontSize={nameFontSize} scale={scale} />
          <View style={[styles.teamRow, { gap: 16 * scale }]}>
            <View style={dividerStyle} />
            {content.home.score === null && (
              <>
                <CardText variant="number" color="highlight" fontSize={44 * scale}>
                  v
                </CardText>
                <View style={dividerStyle} />
              </>
            )}
          </View>
          <TeamRow team="away" content={content.away} nameFontSize={nameFontSize} scale={scale} />
        </View>
        <View style={[stripStyle, { backgroundColor: colors.background }]}>
          <CardText variant="label" fontSize={14 * scale} numberOfLines={2} style={styles.fill}>
            {content.note}
          </CardText>
          <CardText variant="title" color="primary" fontSize={20 * scale}>
            Chalkwhistle
          </CardText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  backdrop: { ...StyleSheet.absoluteFill, alignItems: 'center' },
  panel: { overflow: 'hidden' },
  strip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  teamRow: { flexDirection: 'row', alignItems: 'center' },
  teamBar: { alignSelf: 'stretch' },
  fill: { flex: 1 },
});
