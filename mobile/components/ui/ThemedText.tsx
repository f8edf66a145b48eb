import { createContext, useContext, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { MAX_TITLE_FONT_SCALES, TEXT_STYLES, type TextColor, type TextVariant } from '@/theme';

/** Undefined lets text follow the system text size without a limit. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'primary',
  isCentered = false,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const { palette } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={useContext(MaxFontScaleContext) ?? MAX_TITLE_FONT_SCALES[variant]}
      style={[TEXT_STYLES[variant], { color: palette.text[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
