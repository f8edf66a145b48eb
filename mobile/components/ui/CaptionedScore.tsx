import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/theme';

import { MaxFontScaleContext, ThemedText } from './ThemedText';

export function CaptionedScore({ score, caption }: { score: number; caption: string }): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View>
        <ThemedText variant="title3" color="accent" isCentered>
          {score}
        </ThemedText>
        <ThemedText variant="caption2" color="secondary" isCentered>
          {caption}
        </ThemedText>
      </View>
    </MaxFontScaleContext>
  );
}
