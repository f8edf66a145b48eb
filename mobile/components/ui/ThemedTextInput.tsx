import { useContext, type ComponentPropsWithRef, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { TEXT_STYLES } from '@/theme';

import { MaxFontScaleContext } from './ThemedText';

export type ThemedTextInputProps = ComponentPropsWithRef<typeof TextInput>;

export function ThemedTextInput({ style, ...inputProps }: ThemedTextInputProps): ReactElement {
  const { scheme, palette } = useTheme();
  return (
    <TextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
      placeholderTextColor={palette.text.secondary}
      cursorColor={palette.text.accent}
      style={[TEXT_STYLES.body, { color: palette.text.primary }, style]}
      {...inputProps}
    />
  );
}
