import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderCapsule } from '@/components/layout/HeaderCapsule';
import { RoundButton } from '@/components/ui/RoundButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { ScenarioAvatar } from '@/features/scenarios/components/ScenarioAvatar';
import { ScenarioBrief } from '@/features/scenarios/components/ScenarioBrief';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { showSheet } from '@/store/sheetStore';
import { SPACING, type Tone } from '@/theme';
import type { AttemptDetail, AttemptMode } from '@/types/attempt';

function getStatus(mode: AttemptMode, isOnline: boolean, isTyping: boolean): { text: string; tone: Tone } {
  if (mode === 'scripted') return { text: 'Scripted practice', tone: 'secondary' };
  if (isTyping) return { text: 'Typing…', tone: 'accent' };
  return isOnline ? { text: 'Live practice', tone: 'success' } : { text: 'No connection', tone: 'danger' };
}

interface ConversationHeaderProps {
  detail: AttemptDetail;
  isCounterpartTyping: boolean;
}

export function ConversationHeader({
  detail: { attempt, scenario },
  isCounterpartTyping,
}: ConversationHeaderProps): ReactElement {
  const navigation = useStackNavigation();
  const status = getStatus(attempt.mode, useIsOnline(), isCounterpartTyping);

  function showBrief(): void {
    void showSheet('Your brief', () => <ScenarioBrief scenario={scenario} />);
  }

  return (
    <HeaderCapsule
      leadingButton={<RoundButton label="Back" icon="chevron-left" onPress={navigation.goBack} />}
      trailingButton={<RoundButton label="Brief, goal and facts" icon="file-text" onPress={showBrief} />}
    >
      <View style={styles.row}>
        <ScenarioAvatar scenario={scenario} size="medium" />
        <View style={styles.text}>
          <ThemedText role="heading" variant="subheadStrong" numberOfLines={1}>
            {scenario.personaName}
          </ThemedText>
          <ThemedText variant="footnote" color={status.tone} numberOfLines={1}>
            {status.text}
          </ThemedText>
        </View>
      </View>
    </HeaderCapsule>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  text: { flex: 1 },
});
