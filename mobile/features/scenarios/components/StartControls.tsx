import { useState, type ReactElement } from 'react';

import { ActionCaption } from '@/components/layout/ActionCaption';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { SegmentedPicker } from '@/components/ui/SegmentedPicker';
import { planFirstAttempt } from '@/features/conversation/attemptCreation';
import { MODE_LABELS, OFFLINE_MESSAGE } from '@/features/conversation/conversationLabels';
import { useRunLauncher } from '@/features/conversation/hooks/useRunLauncher';
import { isScenarioLocked } from '@/features/subscription/access';
import { useAccess } from '@/features/subscription/hooks/useAccess';
import { formatRemainingRuns } from '@/features/subscription/subscriptionText';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AttemptMode } from '@/types/attempt';
import type { Scenario } from '@/types/scenario';

const MODES: readonly AttemptMode[] = ['live', 'scripted'];
const MODE_CAPTIONS: Record<AttemptMode, string> = {
  live: 'They react to your exact words',
  scripted: 'They follow a script. Works offline',
};

function getMode(scenario: Scenario, isPro: boolean, selectedMode: AttemptMode): AttemptMode {
  if (scenario.source === 'custom') return 'live';
  return isPro ? selectedMode : 'scripted';
}

export function StartControls({ scenario }: { scenario: Scenario }): ReactElement {
  const access = useAccess();
  const isOnline = useIsOnline();
  const { startRun } = useRunLauncher();
  const [selectedMode, setSelectedMode] = useState<AttemptMode>('live');
  const mode = getMode(scenario, access.isPro, selectedMode);
  const isLocked = isScenarioLocked(access, scenario);
  const needsConnection = mode === 'live' && !isOnline && !isLocked;
  const freeCaption = isLocked ? 'This one needs Pro' : formatRemainingRuns(access);

  return (
    <>
      {access.isPro && scenario.source === 'builtin' && (
        <SegmentedPicker
          label="Practice mode"
          values={MODES}
          valueLabels={MODE_LABELS}
          selectedValue={mode}
          onSelect={setSelectedMode}
        />
      )}
      {needsConnection && <InlineMessage tone="warning" message={OFFLINE_MESSAGE} />}
      <CapsuleButton
        label="Start"
        icon={isLocked ? 'lock' : undefined}
        disabled={needsConnection}
        onPress={() => startRun(planFirstAttempt(scenario, mode))}
      />
      {!needsConnection && <ActionCaption text={access.isPro ? MODE_CAPTIONS[mode] : freeCaption} />}
    </>
  );
}
