import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { CONTROL_HEIGHT, RADII, SPACING } from '@/theme';
import { selectStyles } from '@/utils/selectStyles';

import { ThemedText } from './ThemedText';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

interface LabeledFieldProps extends ThemedTextInputProps {
  label: string;
  hint: string;
  /** Replaces the hint. */
  errorMessage: string | undefined;
}

export function LabeledField({
  label,
  hint,
  errorMessage,
  multiline = false,
  ...inputProps
}: LabeledFieldProps): ReactElement {
  const { palette } = useTheme();
  const hasError = errorMessage !== undefined;
  // errorMessage can change with each keystroke, so the announcement uses the constant hint.
  useAnnouncement(hasError ? `${label} needs ${hint}` : undefined);

  return (
    <View style={styles.field}>
      <ThemedText variant="subheadStrong">{label}</ThemedText>
      <ThemedTextInput
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        multiline={multiline}
        style={[
          selectStyles(styles, { input: true, multiline }),
          { backgroundColor: palette.fieldFill, borderColor: hasError ? palette.text.danger : palette.fieldBorder },
        ]}
        {...inputProps}
      />
      <ThemedText variant={hasError ? 'footnoteStrong' : 'footnote'} color={hasError ? 'danger' : 'secondary'}>
        {errorMessage ?? hint}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + 2 },
  input: { minHeight: CONTROL_HEIGHT, padding: SPACING.md, borderWidth: 1, borderRadius: RADII.field },
  multiline: { minHeight: 118, maxHeight: 190, textAlignVertical: 'top' },
});
