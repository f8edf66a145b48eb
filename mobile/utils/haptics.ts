import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

export function playSendHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playSelectionHaptic(): void {
  void selectionAsync();
}
