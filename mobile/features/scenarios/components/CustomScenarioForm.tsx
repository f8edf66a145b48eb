import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { confirmDestructiveAction } from '@/components/layout/dialogs';
import { StackPage } from '@/components/layout/StackPage';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { RoundedPanel } from '@/components/ui/RoundedPanel';
import { ThemedText } from '@/components/ui/ThemedText';
import { useAction } from '@/hooks/useAction';
import { useStoredWrite } from '@/hooks/useDatabase';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { insertCustomScenario, updateCustomScenario } from '@/services/database/customScenarioRepository';
import type { CustomScenarioFields, Scenario } from '@/types/scenario';

import { customScenarioSchema, type CustomScenarioFormValues } from '../customScenarioSchema';
import { CustomScenarioFieldset } from './CustomScenarioFieldset';

function getInitialValues(scenario: Scenario | null): CustomScenarioFormValues {
  return {
    title: scenario?.title ?? '',
    personaName: scenario?.personaName ?? '',
    personaBrief: scenario?.personaBrief ?? '',
    goal: scenario?.goal ?? '',
    pushbackNotes: scenario?.pushbackNotes ?? '',
    category: scenario?.category ?? 'feedback',
    difficulty: scenario?.difficulty ?? 2,
  };
}

/** Edits `scenario`, or creates one when it is null. */
export function CustomScenarioForm({ scenario }: { scenario: Scenario | null }): ReactElement {
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const write = useStoredWrite();
  const form = useForm({ resolver: zodResolver(customScenarioSchema), defaultValues: getInitialValues(scenario) });

  async function saveScenario(fields: CustomScenarioFields): Promise<void> {
    const scenarioId = await write(async (connection) => {
      if (!scenario) return insertCustomScenario(connection, fields, clock.getNow());
      await updateCustomScenario(connection, scenario.id, fields, clock.getNow());
      return scenario.id;
    });
    // For a new scenario the stack holds no ScenarioDetail, and popTo replaces the form with one.
    navigation.popTo('ScenarioDetail', { scenarioId });
  }

  const saveAction = useAction(() => form.handleSubmit(saveScenario)());

  useLeaveGuard(form.formState.isDirty, () =>
    confirmDestructiveAction({
      title: 'Discard your changes?',
      message: "What you typed here hasn't been saved.",
      confirmLabel: 'Discard',
    }),
  );

  return (
    <StackPage title={scenario ? 'Edit situation' : 'New situation'} hasTextFields>
      <RoundedPanel>
        <ThemedText role="heading" variant="title2">
          The conversation you need to have
        </ThemedText>
        <ThemedText variant="subhead" color="secondary">
          Dates and examples make the rehearsal realistic. Real names aren&apos;t needed.
        </ThemedText>
        <FormProvider {...form}>
          <CustomScenarioFieldset />
        </FormProvider>
      </RoundedPanel>
      <CapsuleButton label="Save" onPress={saveAction.run} />
    </StackPage>
  );
}
