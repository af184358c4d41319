import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fontFamilies, pitchColors, teamColors } from '../../../design-system';
import type { Token } from '../../../domain/board/schema';
import { TOKEN_RADIUS_METRES } from '../../../domain/geometry/pitch';
import { projectToScreen, type Projection } from '../../../domain/geometry/projection';
import { countCharacters } from '../../../domain/text/text';

// Lengths are in metres.
const RING_WIDTH = 0.33;
const SHADOW_OFFSET = 0.36;
const NAME_MAX_WIDTH = 16;
const NAME_FONT_SIZE = 2.3;
const NAME_HEIGHT = 3.1;
const SCHEMATIC_GROWTH = 1;

/** Font sizes by character count: for narrow characters, and for full-width ones and emoji. */
const NARROW_FONT_SIZES = [3.3, 3.3, 2.5];
const WIDE_FONT_SIZES = [3, 2.1, 1.45];
const WIDE_TEXT_PATTERN = /[^\u0020-\u052f]|[MWmw].*[MWmw]/;

interface TokenShapeProps {
  token: Token;
  projection: Projection;
}

function getFontSize(text: string): number {
  const fontSizes = WIDE_TEXT_PATTERN.test(text) ? WIDE_FONT_SIZES : NARROW_FONT_SIZES;
  return fontSizes[countCharacters(text) - 1] ?? Math.min(...fontSizes);
}

/** The name beneath a token. It narrows near the edge of the board, so that it is not cut off. */
function PlayerName({ token, projection }: TokenShapeProps): ReactElement {
  const { scale } = projection;
  const centreX = projectToScreen(token, projection).x;
  const width = Math.min(NAME_MAX_WIDTH * scale, 2 * centreX, 2 * (projection.width - centreX));
  const radius = TOKEN_RADIUS_METRES * scale;
  return (
    <View
      style={[styles.nameRow, { top: 2 * radius + 0.1 * scale, left: radius - width / 2, width }]}
    >
      <View
        style={[
          styles.nameTag,
          {
            height: NAME_HEIGHT * scale,
            paddingHorizontal: 0.8 * scale,
            borderRadius: 0.6 * scale,
          },
        ]}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, styles.name, { fontSize: NAME_FONT_SIZE * scale }]}
        >
          {token.player?.name}
        </Text>
      </View>
    </View>
  );
}

/** A disc with the label or number of token. It fills its parent. */
export function TokenShape({ token, projection }: TokenShapeProps): ReactElement {
  const { scale } = projection;
  const borderRadius = TOKEN_RADIUS_METRES * scale;
  const shadowOffset = SHADOW_OFFSET * scale;
  const text = token.label || String(token.number ?? '');
  return (
    <>
      <View style={[styles.shadow, { borderRadius, left: shadowOffset, top: shadowOffset }]} />
      <View style={[styles.ring, { borderRadius }]} />
      <View
        style={[
          styles.disc,
          { borderRadius, margin: RING_WIDTH * scale, backgroundColor: teamColors[token.team] },
        ]}
      >
        <Text
          allowFontScaling={false}
          style={[
            styles.text,
            styles.number,
            { width: 4 * borderRadius, fontSize: getFontSize(text) * scale },
          ]}
        >
          {text}
        </Text>
      </View>
      {token.player && <PlayerName token={token} projection={projection} />}
    </>
  );
}

/** An enlarged disc without text, for a board that is too small for numbers. */
export function SchematicTokenShape({ token, projection }: TokenShapeProps): ReactElement {
  const growth = SCHEMATIC_GROWTH * projection.scale;
  const radius = TOKEN_RADIUS_METRES * projection.scale + growth;
  return (
    <View
      style={[
        styles.schematicDisc,
        {
          left: -growth,
          top: -growth,
          width: 2 * radius,
          height: 2 * radius,
          borderRadius: radius,
          backgroundColor: teamColors[token.team],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: pitchColors.shadow,
  },
  ring: { ...StyleSheet.absoluteFill, backgroundColor: pitchColors.white },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  schematicDisc: { position: 'absolute', borderWidth: 1, borderColor: pitchColors.white },
  text: {
    color: pitchColors.white,
    textAlign: 'center',
    includeFontPadding: false,
    userSelect: 'none',
  },
  number: { fontFamily: fontFamilies.condensed },
  nameRow: { position: 'absolute', alignItems: 'center' },
  nameTag: { maxWidth: '100%', justifyContent: 'center', backgroundColor: pitchColors.ink },
  name: { fontFamily: fontFamilies.semiBold },
});
