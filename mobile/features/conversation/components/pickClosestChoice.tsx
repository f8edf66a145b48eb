import { ChoiceList } from '@/components/conversation/ChoiceList';
import { ThemedText } from '@/components/ui/ThemedText';
import { showSheet } from '@/store/sheetStore';
import type { ScriptChoice } from '@/types/script';
import { formatQuote } from '@/utils/formatting';

export function pickClosestChoice(text: string, choices: readonly ScriptChoice[]): Promise<ScriptChoice | undefined> {
  return showSheet<ScriptChoice>('Which is closest?', (closeSheet) => (
    <>
      <ThemedText variant="subhead" color="secondary" numberOfLines={4}>
        Your own words stay in the conversation: {formatQuote(text.trim())}
      </ThemedText>
      <ChoiceList label="Closest replies" choices={choices} onSelect={closeSheet} />
    </>
  ));
}
