import { StyleSheet, View } from 'react-native';

import { CapsuleButton, type ButtonEmphasis } from '@/components/ui/CapsuleButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { showSheet } from '@/store/sheetStore';
import { SPACING } from '@/theme';

interface DialogText {
  title: string;
  message: string;
}

interface Dialog<Result> extends DialogText {
  buttons: readonly { label: string; emphasis: ButtonEmphasis; result: Result }[];
}

/** Resolves with the result of the pressed button, or with undefined when the user dismisses the dialog. */
export function showDialog<Result>({ title, message, buttons }: Dialog<Result>): Promise<Result | undefined> {
  return showSheet<Result>(title, (closeSheet) => (
    <>
      <ThemedText color="secondary">{message}</ThemedText>
      <View style={styles.buttons}>
        {buttons.map(({ label, emphasis, result }) => (
          <CapsuleButton
            key={label}
            label={label}
            emphasis={emphasis}
            hasMountDelay
            onPress={() => closeSheet(result)}
          />
        ))}
      </View>
    </>
  ));
}

export async function confirmDestructiveAction({
  confirmLabel,
  ...text
}: DialogText & { confirmLabel: string }): Promise<boolean> {
  const isConfirmed = await showDialog({
    ...text,
    buttons: [
      { label: confirmLabel, emphasis: 'destructive', result: true },
      { label: 'Cancel', emphasis: 'secondary', result: false },
    ],
  });
  return isConfirmed ?? false;
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
