import type { ReactElement } from 'react';

import { GroupedCell, GroupedList } from '@/components/ui/GroupedList';
import { SegmentedPicker } from '@/components/ui/SegmentedPicker';
import type { Appearance } from '@/types/settings';

import { useSettings, useSettingsUpdate } from '../hooks/useSettings';

const APPEARANCES: readonly Appearance[] = ['system', 'light', 'dark'];
const APPEARANCE_LABELS: Record<Appearance, string> = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceGroup(): ReactElement {
  const settings = useSettings();
  const updateAction = useSettingsUpdate();
  return (
    <GroupedList title="Appearance">
      <GroupedCell>
        <SegmentedPicker
          label="Appearance"
          values={APPEARANCES}
          valueLabels={APPEARANCE_LABELS}
          selectedValue={settings.appearance}
          onSelect={(appearance) => updateAction.run({ appearance })}
        />
      </GroupedCell>
    </GroupedList>
  );
}
