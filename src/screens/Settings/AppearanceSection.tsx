import type { ReactElement } from 'react';
import { SegmentedControl, type Segment } from '../../design-system';
import type { Settings } from '../../domain/settings/schema';
import { useSettingsStore } from '../../state/hooks';
import { SettingsSection } from './SettingsSection';

const APPEARANCE_SEGMENTS: Segment<Settings['appearance']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): ReactElement {
  const appearance = useSettingsStore(state => state.record.appearance);
  const updateSettings = useSettingsStore(state => state.updateRecord);
  return (
    <SettingsSection title="Appearance">
      <SegmentedControl
        label="Appearance"
        segments={APPEARANCE_SEGMENTS}
        value={appearance}
        onChange={value => updateSettings({ appearance: value })}
      />
    </SettingsSection>
  );
}
