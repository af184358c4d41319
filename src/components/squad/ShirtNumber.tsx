import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, pitchColors, radii, teamColors, Text } from '../../design-system';
import type { Team } from '../../domain/shared/schema';

interface ShirtNumberProps {
  number: number | null;
  team?: Team;
  size?: number;
}

/** A decorative disc like a board token. The row that contains it provides the accessible name. */
export function ShirtNumber({ number, team = 'home', size = 30 }: ShirtNumberProps): ReactElement {
  const styles = useStyles();
  const fill = number === null ? styles.emptyDisc : { backgroundColor: teamColors[team] };
  return (
    <View aria-hidden style={[styles.disc, fill, { width: size, height: size }]}>
      <Text
        variant="number"
        color="textSubdued"
        maxFontSizeMultiplier={1}
        style={[number !== null && styles.number, { fontSize: size * 0.56 }]}
      >
        {number ?? '–'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  emptyDisc: { backgroundColor: colors.surfaceMuted },
  number: { color: pitchColors.white },
}));
