import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { fontFamilies, pitchColors } from '../../../design-system';
import type { BoardItem } from '../../../domain/board/schema';
import {
  getHalfExtent,
  getVisibleBounds,
  MINI_GOAL_DEPTH_METRES,
  MINI_GOAL_WIDTH_METRES,
  NOTE_MAX_WIDTH_METRES,
} from '../../../domain/geometry/pitch';
import { projectExtent, type Projection } from '../../../domain/geometry/projection';

const BALL_PANELS_PATH =
  'M0-4.2 4-1.3 2.5 3.4H-2.5L-4-1.3Z' +
  'M0-7.2-2.4-8.8H2.4ZM6.8-2.2 7.6-5 9.1-.4ZM4.2 5.8 7.1 5.7 3.2 8.5ZM-4.2 5.8-7.1 5.7-3.2 8.5ZM-6.8-2.2-7.6-5-9.1-.4Z';
const BALL_SEAMS_PATH = 'M0-4V-8M4-1.3 7.6-2.5M2.5 3.4 4.7 6.5M-2.5 3.4-4.7 6.5M-4-1.3-7.6-2.5';

/** In metres around the centre, with the mouth towards positive x. */
const MINI_GOAL_FRAME_PATH = 'M1.25-3.25H-1.25V3.25H1.25';
const MINI_GOAL_NET_PATH =
  'M-.4-3.25v6.5M.45-3.25v6.5M-1.25-2.17h2.5M-1.25-1.08h2.5M-1.25 0h2.5M-1.25 1.08h2.5M-1.25 2.17h2.5';

const NOTE_FONT_SIZE_METRES = 2.4;

interface ItemShapeProps {
  item: BoardItem;
  projection: Projection;
}

function BallShape(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="-10 -10 20 20">
      <Circle r={9.2} fill={pitchColors.white} stroke={pitchColors.ink} strokeWidth={1.5} />
      <Path d={BALL_PANELS_PATH} fill={pitchColors.ink} />
      <Path d={BALL_SEAMS_PATH} stroke={pitchColors.ink} strokeWidth={0.9} />
    </Svg>
  );
}

function ConeShape(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 20 20">
      <Path
        d="M8.5 1h3l4.5 14.5h3V19H1v-3.5h3Z"
        fill={pitchColors.cone}
        stroke={pitchColors.ink}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
      <Path d="M7.1 7.5h5.8l1.1 3.5H6Z" fill={pitchColors.white} />
    </Svg>
  );
}

/** The mouth of a mini goal faces the middle of the visible pitch. */
function MiniGoalShape({ item, projection }: ItemShapeProps): ReactElement {
  const { minX, maxX } = getVisibleBounds(projection.pitchView);
  const isPortrait = projection.orientation === 'portrait';
  const degrees = (item.x > (minX + maxX) / 2 ? 180 : 0) - (isPortrait ? 90 : 0);
  const width = isPortrait ? MINI_GOAL_WIDTH_METRES : MINI_GOAL_DEPTH_METRES;
  const height = isPortrait ? MINI_GOAL_DEPTH_METRES : MINI_GOAL_WIDTH_METRES;
  return (
    <Svg width="100%" height="100%" viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <G transform={`rotate(${degrees})`}>
        <Path d={MINI_GOAL_NET_PATH} stroke={pitchColors.line} strokeWidth={0.12} />
        <Path
          d={MINI_GOAL_FRAME_PATH}
          fill={pitchColors.net}
          stroke={pitchColors.white}
          strokeWidth={0.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}

/** The paper takes the size of its text and is centred on the item. */
function NoteShape({ text, item, projection }: ItemShapeProps & { text: string }): ReactElement {
  const { scale } = projection;
  const halfSize = projectExtent(getHalfExtent(item), projection);
  const size = NOTE_MAX_WIDTH_METRES * scale;
  const frame = {
    left: halfSize.width - size / 2,
    top: halfSize.height - size / 2,
    width: size,
    height: size,
  };
  return (
    <View style={[styles.noteFrame, frame]}>
      <View
        style={[
          styles.notePaper,
          {
            paddingHorizontal: 0.9 * scale,
            paddingVertical: 0.4 * scale,
            borderWidth: 0.25 * scale,
            borderRadius: 0.6 * scale,
          },
        ]}
      >
        <Text
          allowFontScaling={false}
          style={[styles.noteText, { fontSize: NOTE_FONT_SIZE_METRES * scale }]}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

/** The picture of the ball or of a piece of equipment. It fills its parent. */
export function ItemShape({ item, projection }: ItemShapeProps): ReactElement {
  const { scale } = projection;
  switch (item.kind) {
    case 'ball':
      return <BallShape />;
    case 'cone':
      return <ConeShape />;
    case 'mini-goal':
      return <MiniGoalShape item={item} projection={projection} />;
    case 'zone':
      return (
        <View style={[styles.zone, { borderWidth: 0.3 * scale, borderRadius: 0.8 * scale }]} />
      );
    case 'note':
      return <NoteShape text={item.text} item={item} projection={projection} />;
  }
}

const styles = StyleSheet.create({
  zone: {
    flex: 1,
    borderStyle: 'dashed',
    borderColor: pitchColors.zoneOutline,
    backgroundColor: pitchColors.zone,
  },
  noteFrame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  notePaper: { maxWidth: '100%', borderColor: pitchColors.ink, backgroundColor: pitchColors.white },
  noteText: {
    fontFamily: fontFamilies.bold,
    color: pitchColors.ink,
    textAlign: 'center',
    includeFontPadding: false,
    userSelect: 'none',
  },
});
