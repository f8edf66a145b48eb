import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FilterChip } from '@/components/ui/FilterChip';
import { ThemedText } from '@/components/ui/ThemedText';
import { WrappingRow } from '@/components/ui/WrappingRow';

interface ModeSwitchProps<Mode> {
  title: string;
  modes: readonly Mode[];
  getMode(): Mode;
  setMode(mode: Mode): void;
}

export function ModeSwitch<Mode extends string | number>({
  title,
  modes,
  getMode,
  setMode,
}: ModeSwitchProps<Mode>): ReactElement {
  const [selectedMode, setSelectedMode] = useState(getMode);

  function selectMode(mode: Mode): void {
    setMode(mode);
    setSelectedMode(mode);
  }

  return (
    <View>
      <ThemedText variant="headline">{title}</ThemedText>
      <WrappingRow role="radiogroup" aria-label={title}>
        {modes.map((mode) => (
          <FilterChip
            key={mode}
            label={String(mode)}
            isSelected={mode === selectedMode}
            onSelect={() => selectMode(mode)}
          />
        ))}
      </WrappingRow>
    </View>
  );
}
