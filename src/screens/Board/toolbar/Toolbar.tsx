import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  type IconName,
} from '../../../design-system';
import type { Mode } from '../../../domain/board/gesture';

const MODES: { mode: Mode; label: string; icon: IconName }[] = [
  { mode: 'move', label: 'Move', icon: 'move' },
  { mode: 'draw', label: 'Draw', icon: 'edit' },
  { mode: 'arrow', label: 'Arrow', icon: 'arrow' },
  { mode: 'erase', label: 'Erase', icon: 'erase' },
];

interface ToolbarButtonProps {
  label: string;
  icon: IconName;
  /** Defined for a mode. */
  isSelected?: boolean;
  /** Defined for a button that shows and hides a row. */
  isExpanded?: boolean;
  onPress(): void;
}

function ToolbarButton({
  label,
  icon,
  isSelected,
  isExpanded,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const styles = useStyles();
  const unselectedColor = isExpanded ? 'highlight' : 'onScorePanel';
  const color = isSelected ? 'onHighlight' : unselectedColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      aria-expanded={isExpanded}
      style={[styles.button, isSelected && styles.selected, isExpanded && styles.expanded]}
      onPress={onPress}
    >
      <Icon name={icon} color={color} />
      <Text
        variant="control"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface ToolbarProps {
  isVertical: boolean;
  mode: Mode;
  stepsLabel: string;
  isStepsRowOpen: boolean;
  onSelectMode(mode: Mode): void;
  onToggleSteps(): void;
  onOpenMore(): void;
}

export function Toolbar({
  isVertical,
  mode: selectedMode,
  stepsLabel,
  isStepsRowOpen,
  onSelectMode,
  onToggleSteps,
  onOpenMore,
}: ToolbarProps): ReactElement {
  const styles = useStyles();
  const direction = isVertical ? null : styles.row;
  return (
    <View style={[styles.toolbar, direction, isVertical ? styles.vertical : styles.horizontal]}>
      <View role="radiogroup" aria-label="Mode" style={[styles.modes, direction]}>
        {MODES.map(({ mode, label, icon }) => (
          <ToolbarButton
            key={mode}
            label={label}
            icon={icon}
            isSelected={mode === selectedMode}
            onPress={() => onSelectMode(mode)}
          />
        ))}
      </View>
      <View style={isVertical ? styles.horizontalDivider : styles.verticalDivider} />
      <View style={[styles.actions, direction]}>
        <ToolbarButton
          label={stepsLabel}
          icon="steps"
          isExpanded={isStepsRowOpen}
          onPress={onToggleSteps}
        />
        <ToolbarButton label="More" icon="more" onPress={onOpenMore} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    gap: 2,
    padding: 3,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.scorePanel,
  },
  row: { flexDirection: 'row' },
  horizontal: { minHeight: 62 },
  vertical: { width: 64 },
  modes: { flex: 2 },
  actions: { flex: 1 },
  verticalDivider: {
    width: 1,
    marginVertical: spacing.sm,
    backgroundColor: colors.scorePanelMuted,
  },
  horizontalDivider: {
    height: 1,
    marginHorizontal: spacing.sm,
    backgroundColor: colors.scorePanelMuted,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.highlight },
  expanded: { backgroundColor: colors.scorePanelMuted },
  label: { fontSize: 12 },
}));
