import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  radii,
  spacing,
  teamAccentColors,
  Text,
  Touchable,
  useWindowLayout,
} from '../../design-system';
import type { Team } from '../../domain/shared/schema';

const TIME_COLUMN_WIDTH = 56;
const TEAM_BAR_WIDTH = 4;
const MAX_TIME_COLUMN_SCALE = 1.3;

interface TimelineRowProps {
  time: string;
  /** Null for a row that concerns both teams. */
  team: Team | null;
  title: string;
  /** Draws title as a link. */
  isTitleAction?: boolean;
  description: string | null;
  trailing: ReactNode;
  accessibleName: string;
  testID: string;
  onPress(): void;
}

/** The layout that the rows of a timeline share. */
export function TimelineRow({
  time,
  team,
  title,
  isTitleAction = false,
  description,
  trailing,
  accessibleName,
  testID,
  onPress,
}: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale, isNarrow } = useWindowLayout();
  const timeWidth = TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_TIME_COLUMN_SCALE);
  const maxTitleScale = isNarrow ? 1.2 : 2;
  return (
    <Touchable
      aria-label={accessibleName}
      testID={testID}
      style={styles.row}
      pressedStyle={styles.pressedRow}
      onPress={onPress}
    >
      <View style={styles.line}>
        <Text variant="number" style={[styles.time, { minWidth: timeWidth }]}>
          {time}
        </Text>
        <View style={[styles.teamBar, team && { backgroundColor: teamAccentColors[team] }]} />
        <Text
          variant="bodyStrong"
          color={isTitleAction ? 'primary' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxTitleScale}
          style={styles.title}
        >
          {title}
        </Text>
        {trailing}
        <Icon name="forward" size={16} color="textSubdued" />
      </View>
      {description !== null && (
        <Text
          variant="caption"
          color="textSubdued"
          numberOfLines={1}
          maxFontSizeMultiplier={maxTitleScale}
          style={{ marginLeft: timeWidth + TEAM_BAR_WIDTH + 2 * spacing.sm }}
        >
          {description}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 48,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: 6,
  },
  pressedRow: { backgroundColor: colors.surfaceMuted },
  time: { fontSize: 20 },
  teamBar: {
    width: TEAM_BAR_WIDTH,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
