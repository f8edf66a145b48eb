import { MAX_SCORE } from '@forthright/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { GroupedCell } from '@/components/ui/GroupedList';
import { StatusTag } from '@/components/ui/StatusTag';
import { ThemedText } from '@/components/ui/ThemedText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { useTheme } from '@/hooks/useTheme';
import { joinLabels } from '@/utils/formatting';

interface ScoreBarProps {
  label: string;
  score: number;
  /** Says why the score was not earned, and makes the bar gray. */
  caveat?: string;
}

export function ScoreBar({ label, score, caveat }: ScoreBarProps): ReactElement {
  const { palette } = useTheme();
  return (
    <GroupedCell accessible role="img" aria-label={joinLabels([`${label}: ${score} of ${MAX_SCORE}`, caveat])}>
      <WrappingRow justifyContent="space-between">
        <ThemedText variant="subheadStrong">{label}</ThemedText>
        <WrappingRow>
          {caveat !== undefined && <StatusTag label={caveat} />}
          <ThemedText variant="subheadStrong">{score}</ThemedText>
        </WrappingRow>
      </WrappingRow>
      <View aria-hidden>
        <Bar
          progress={score / MAX_SCORE}
          animated={false}
          width={null}
          height={8}
          borderWidth={0}
          color={caveat === undefined ? palette.text.accent : palette.fieldBorder}
          unfilledColor={palette.tint.secondary}
        />
      </View>
    </GroupedCell>
  );
}
