import type { Speaker } from '@forthright/core';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PulsingDot } from '@/components/ui/PulsingDot';
import { SpringEntrance } from '@/components/ui/SpringEntrance';
import { ThemedText } from '@/components/ui/ThemedText';
import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACING, TEXT_STYLES } from '@/theme';
import { selectStyles } from '@/utils/selectStyles';

const TIGHT_CORNER_RADIUS = 6;
const DOT_DELAYS_MS = [0, 160, 320];

function BubbleShape({ isUser, children }: { isUser: boolean; children: ReactNode }): ReactElement {
  const { palette } = useTheme();
  const surfaceStyle = isUser
    ? { backgroundColor: palette.accentFill }
    : { backgroundColor: palette.cardFill, boxShadow: palette.cardShadow };
  return (
    <SpringEntrance style={[selectStyles(styles, { bubble: true, user: isUser, counterpart: !isUser }), surfaceStyle]}>
      {children}
    </SpringEntrance>
  );
}

interface TurnBubbleProps {
  speaker: Speaker;
  text: string;
  personaName: string;
}

export const TurnBubble = memo(function TurnBubble({ speaker, text, personaName }: TurnBubbleProps): ReactElement {
  const isUser = speaker === 'user';
  return (
    <BubbleShape isUser={isUser}>
      <ThemedText aria-label={`${isUser ? 'You' : personaName}: ${text}`} color={isUser ? 'onFill' : 'primary'}>
        {text}
      </ThemedText>
    </BubbleShape>
  );
});

export function TypingBubble({ personaName }: { personaName: string }): ReactElement {
  return (
    <BubbleShape isUser={false}>
      <View accessible role="img" aria-label={`${personaName} is typing`} style={styles.dots}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <PulsingDot key={delayMs} tone="secondary" delayMs={delayMs} />
        ))}
      </View>
    </BubbleShape>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '78%',
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm + 1,
    borderRadius: RADII.bubble,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: TIGHT_CORNER_RADIUS },
  counterpart: { alignSelf: 'flex-start', borderBottomLeftRadius: TIGHT_CORNER_RADIUS },
  dots: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1, height: TEXT_STYLES.body.lineHeight },
});
