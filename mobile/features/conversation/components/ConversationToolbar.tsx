import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import { MaxFontScaleContext } from '@/components/ui/ThemedText';
import { useSettings, useSettingsUpdate } from '@/features/settings/hooks/useSettings';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/theme';
import type { AttemptDetail } from '@/types/attempt';

import { hasNewUserTurn } from '../turnRules';

interface ConversationToolbarProps {
  detail: AttemptDetail;
  onEnd(): void;
}

export function ConversationToolbar({ detail, onEnd }: ConversationToolbarProps): ReactElement {
  const { areChoicesVisible } = useSettings();
  const updateAction = useSettingsUpdate();
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={styles.row}>
        {detail.attempt.mode === 'scripted' && (
          <TextButton
            label={areChoicesVisible ? 'Hide replies' : 'Show replies'}
            icon={areChoicesVisible ? 'chevron-down' : 'chevron-up'}
            onPress={() => updateAction.run({ areChoicesVisible: !areChoicesVisible })}
          />
        )}
        <TextButton
          label="End conversation"
          icon="flag"
          disabled={!hasNewUserTurn(detail)}
          onPress={onEnd}
          style={styles.endButton}
        />
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  endButton: { marginLeft: 'auto' },
});
