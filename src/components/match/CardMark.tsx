import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cardColors, createThemedStyles, radii } from '../../design-system';
import type { CardEvent } from '../../domain/match/schema';

export const CARD_LABELS: Record<CardEvent['type'], string> = {
  'yellow-card': 'Yellow card',
  'red-card': 'Red card',
};

/** A decorative referee's card. Show its CARD_LABELS text beside it. */
export function CardMark({ type }: { type: CardEvent['type'] }): ReactElement {
  const styles = useStyles();
  const backgroundColor = type === 'yellow-card' ? cardColors.yellow : cardColors.red;
  return <View style={[styles.card, { backgroundColor }]} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    width: 16,
    height: 22,
    borderWidth: 1.5,
    borderColor: colors.shadow,
    borderRadius: radii.xs,
    transform: [{ rotate: '8deg' }],
  },
}));
