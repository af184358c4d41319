import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  Field,
  SegmentedControl,
  Sheet,
  spacing,
  useWindowLayout,
} from '../../../design-system';
import { createTeamTokens } from '../../../domain/board/createBoard';
import { listFormations, type Formation } from '../../../domain/board/formations';
import { TEAM_SIZES, type Board } from '../../../domain/board/schema';
import { applyFormation } from '../../../domain/board/teams';
import { hasTeam } from '../../../domain/board/tokens';
import type { Team } from '../../../domain/shared/schema';
import { useSettingsStore } from '../../../state/hooks';
import type { BoardTransform } from '../hooks/useBoardEditor';
import { PresetGrid, type Preset } from './PresetGrid';
import { TEAM_SEGMENTS } from './teamSegments';

interface FormationSheetProps {
  board: Board;
  onEdit(transformBoard: BoardTransform): void;
  onClose(): void;
}

/** Spreads a formation, which occupies one half, over the full pitch. */
const SPREAD_FACTOR = 1.8;

function createPicture(
  formation: Formation,
  team: Team,
  isHalfPitch: boolean,
): Pick<Preset, 'step' | 'pitchView'> {
  const tokens = createTeamTokens(formation, team);
  if (isHalfPitch) {
    const pitchView = team === 'home' ? 'own-half' : 'attacking-half';
    return { step: { tokens, strokes: [], items: [] }, pitchView };
  }
  const goalLineX = team === 'home' ? 0 : 1;
  const spreadTokens = tokens.map(token => ({
    ...token,
    x: goalLineX + (token.x - goalLineX) * SPREAD_FACTOR,
  }));
  return { step: { tokens: spreadTokens, strokes: [], items: [] }, pitchView: 'full' };
}

/** A team size only filters the presets. Choosing a preset changes the board. */
export function FormationSheet({ board, onEdit, onClose }: FormationSheetProps): ReactElement {
  const { isNarrow, isShort } = useWindowLayout();
  const updateSettings = useSettingsStore(state => state.updateRecord);
  const [team, setTeam] = useState<Team>('home');
  const [teamSize, setTeamSize] = useState(board.teamSize);

  function selectFormation(formation: Formation): void {
    if (team === 'home' || formation.teamSize !== board.teamSize) {
      updateSettings({ lastFormation: formation.name });
    }
    onEdit((current, stepIndex) => applyFormation(current, stepIndex, team, formation));
  }

  const presets = listFormations(teamSize).map<Preset>(formation => ({
    label: formation.name,
    ...createPicture(formation, team, isShort),
    isSelected: hasTeam(board, team) && board.formations[team] === formation.name,
    onPress: () => selectFormation(formation),
  }));

  return (
    <Sheet title="Formation" onClose={onClose}>
      <SegmentedControl<Team>
        label="Team"
        segments={TEAM_SEGMENTS}
        value={team}
        onChange={setTeam}
      />
      <Field label={isNarrow ? 'Players a side' : undefined}>
        <View role="radiogroup" aria-label="Players a side" style={styles.teamSizes}>
          {TEAM_SIZES.map(size => (
            <Chip
              key={size}
              role="radio"
              label={size === teamSize && !isNarrow ? `${size} a side` : String(size)}
              accessibleName={`${size} a side`}
              isSelected={size === teamSize}
              style={styles.teamSize}
              onPress={() => setTeamSize(size)}
            />
          ))}
        </View>
      </Field>
      <PresetGrid presets={presets} labelVariant="number" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  teamSizes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  teamSize: { flexGrow: 1 },
});
