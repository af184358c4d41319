import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardView, LINE_TYPE_LABELS, LineSample } from '../../../components/board';
import { pitchColors, Text, useTheme } from '../../../design-system';
import { countSteps } from '../../../domain/board/steps';
import { createProjection } from '../../../domain/geometry/projection';
import { getElement } from '../../../domain/shared/getElement';
import {
  CAPTION_HEIGHT,
  LEGEND_HEIGHT,
  STEP_LABEL_HEIGHT,
  STORYBOARD_GAP,
  type ExportPage,
} from '../../../domain/tactic/exportPages';
import type { TacticContent } from '../../../domain/tactic/tactic';
import { countCharacters } from '../../../domain/text/text';

/** A longer name is set smaller, on up to two lines. */
const MAX_LARGE_NAME_LENGTH = 22;

interface ExportImageProps {
  content: TacticContent;
  page: ExportPage;
  /** Layout points per design point. */
  scale: number;
}

function StepBoard({
  content,
  page,
  scale,
  index,
}: ExportImageProps & { index: number }): ReactElement {
  const boxSize = { width: page.boardSize.width * scale, height: page.boardSize.height * scale };
  return (
    <BoardView
      projection={createProjection(boxSize, content.orientation, content.pitchView)}
      step={getElement(page.steps, index)}
      hasBuildOutLines={content.hasBuildOutLines}
      hasFrame={false}
    />
  );
}

function Storyboard(props: ExportImageProps): ReactElement {
  const { page, scale } = props;
  const { steps, columnCount, firstStepIndex } = page;
  const rows = Array.from({ length: Math.ceil(steps.length / columnCount) }, (_, rowIndex) =>
    Array.from(steps.keys()).slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <View>
      {rows.map((indexes, rowIndex) => (
        <View key={rowIndex} style={[styles.row, styles.centred, { gap: STORYBOARD_GAP * scale }]}>
          {indexes.map(index => (
            <View key={index}>
              <View style={[styles.stepLabel, { height: STEP_LABEL_HEIGHT * scale }]}>
                <Text variant="heading" allowFontScaling={false} style={{ fontSize: 21 * scale }}>
                  Step {firstStepIndex + index + 1}
                </Text>
              </View>
              <StepBoard {...props} index={index} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function Legend({ page, scale }: ExportImageProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        styles.centred,
        { height: LEGEND_HEIGHT * scale, gap: 20 * scale, backgroundColor: colors.surfaceMuted },
      ]}
    >
      {page.legend.map(lineType => (
        <View key={lineType} style={[styles.row, styles.centred, { gap: 8 * scale }]}>
          <LineSample lineType={lineType} color={colors.text} width={48 * scale} />
          <Text variant="control" allowFontScaling={false} style={{ fontSize: 18 * scale }}>
            {LINE_TYPE_LABELS[lineType]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Returns for example "Steps 7–8 of 8", or null if page has every step of content. */
function formatStepRange(
  content: TacticContent,
  { steps, firstStepIndex }: ExportPage,
): string | null {
  const stepCount = countSteps(content);
  if (steps.length === stepCount) {
    return null;
  }
  return steps.length === 1
    ? `Step ${firstStepIndex + 1} of ${stepCount}`
    : `Steps ${firstStepIndex + 1}–${firstStepIndex + steps.length} of ${stepCount}`;
}

function Caption({ content, page, scale }: ExportImageProps): ReactElement {
  const { colors } = useTheme();
  const nameFontSize = countCharacters(content.name) > MAX_LARGE_NAME_LENGTH ? 18 : 25;
  const stripStyle = {
    height: CAPTION_HEIGHT * scale,
    paddingHorizontal: 20 * scale,
    gap: 16 * scale,
    backgroundColor: colors.scorePanel,
  };
  return (
    <View style={[styles.row, styles.centred, stripStyle]}>
      <Text
        variant="name"
        color="onScorePanel"
        allowFontScaling={false}
        numberOfLines={2}
        style={[styles.fill, { fontSize: nameFontSize * scale }]}
      >
        {content.name}
      </Text>
      <Text
        variant="button"
        color="highlight"
        allowFontScaling={false}
        style={{ fontSize: 17 * scale }}
      >
        {formatStepRange(content, page) ?? 'Chalkwhistle'}
      </Text>
    </View>
  );
}

/** The content of one exported PNG: a board or a numbered storyboard, above a caption strip. */
export function ExportImage(props: ExportImageProps): ReactElement {
  const { isStoryboard, legend } = props.page;
  return (
    <>
      <View style={[styles.fill, styles.centred, !isStoryboard && styles.surround]}>
        {isStoryboard ? <Storyboard {...props} /> : <StepBoard {...props} index={0} />}
      </View>
      {legend.length > 0 && <Legend {...props} />}
      <Caption {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  surround: { backgroundColor: pitchColors.surround },
  stepLabel: { justifyContent: 'flex-end' },
});
