import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitName } from '../../components/match/fitName';
import { createThemedStyles, fontFamilies, Icon, Text, useWindowLayout } from '../../design-system';
import { countCharacters } from '../../domain/text/text';

export const MAX_NAME_FONT_SCALE = 1.3;

const ICON_SIZE = 15;
const ICON_GAP = 6;
const BOLD_CHARACTER_WIDTH_EM = 0.58;
const CONDENSED_CHARACTER_WIDTH_EM = 0.5;
/** The range of the condensed font's size, per fontSize. */
const CONDENSED_FONT_RATIO = { min: 0.7, max: 0.85 };

interface TeamNameLabelProps {
  name: string;
  fontSize: number;
}

/** Covers its parent with name and an edit icon. A name wider than one line is condensed. */
export function TeamNameLabel({ name, fontSize }: TeamNameLabelProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowLayout();
  const [labelWidth, setLabelWidth] = useState(Infinity);
  const width = (labelWidth - ICON_SIZE - ICON_GAP) / Math.min(fontScale, MAX_NAME_FONT_SCALE);
  const isCondensed = countCharacters(name) * BOLD_CHARACTER_WIDTH_EM * fontSize > width;
  const fit = isCondensed
    ? fitName(name, {
        width,
        characterWidthEm: CONDENSED_CHARACTER_WIDTH_EM,
        minFontSize: fontSize * CONDENSED_FONT_RATIO.min,
        maxFontSize: fontSize * CONDENSED_FONT_RATIO.max,
      })
    : { fontSize, numberOfLines: 1 };

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.label]}
      onLayout={event => setLabelWidth(event.nativeEvent.layout.width)}
    >
      <Text
        variant="rowTitle"
        color="onScorePanel"
        align="center"
        numberOfLines={fit.numberOfLines}
        maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        style={[styles.name, isCondensed && styles.condensedName, { fontSize: fit.fontSize }]}
      >
        {name}
      </Text>
      <Icon name="edit" size={ICON_SIZE} color="onScorePanelSubdued" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: ICON_GAP,
    backgroundColor: colors.scorePanel,
    pointerEvents: 'none',
  },
  name: { flexShrink: 1 },
  condensedName: { fontFamily: fontFamilies.condensed },
}));
