import { DIFFICULTIES } from '@forthright/core';
import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';

import { FilterChip } from '@/components/ui/FilterChip';
import { LabeledField } from '@/components/ui/LabeledField';
import { SegmentedPicker } from '@/components/ui/SegmentedPicker';
import { ThemedText } from '@/components/ui/ThemedText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { CATEGORIES } from '@/types/scenario';

import { formatLengthRange, TEXT_FIELD_RANGES, type CustomScenarioFormValues } from '../customScenarioSchema';
import { CATEGORY_LABELS, DIFFICULTY_LABELS } from '../scenarioLabels';

interface TextFieldDefinition {
  name: keyof typeof TEXT_FIELD_RANGES;
  label: string;
  placeholder: string;
  multiline?: boolean;
}

const TEXT_FIELDS: readonly TextFieldDefinition[] = [
  { name: 'title', label: 'Title', placeholder: 'e.g. Skipped standups' },
  { name: 'personaName', label: 'Their role', placeholder: 'e.g. Senior engineer' },
  { name: 'personaBrief', label: 'Your relationship', placeholder: 'e.g. Used to be my peer' },
  {
    name: 'goal',
    label: 'What you need to say',
    placeholder: 'What happened, when, and what has to change?',
    multiline: true,
  },
  {
    name: 'pushbackNotes',
    label: 'Pushback you expect (optional)',
    placeholder: "What are you afraid they'll say?",
    multiline: true,
  },
];

export function CustomScenarioFieldset(): ReactElement {
  const { control, setFocus } = useFormContext<CustomScenarioFormValues>();

  function focusField(index: number): void {
    const definition = TEXT_FIELDS[index];
    if (definition) setFocus(definition.name);
  }

  return (
    <>
      {TEXT_FIELDS.map(({ name, ...fieldProps }, index) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
            <LabeledField
              {...fieldProps}
              ref={ref}
              value={value}
              hint={formatLengthRange(TEXT_FIELD_RANGES[name])}
              errorMessage={fieldState.error?.message}
              enterKeyHint={fieldProps.multiline ? 'enter' : 'next'}
              onChangeText={onChange}
              onBlur={onBlur}
              onSubmitEditing={() => focusField(index + 1)}
            />
          )}
        />
      ))}
      <ThemedText variant="subheadStrong">Kind of conversation</ThemedText>
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <WrappingRow role="radiogroup" aria-label="Kind of conversation">
            {CATEGORIES.map((category) => (
              <FilterChip
                key={category}
                label={CATEGORY_LABELS[category]}
                isSelected={category === field.value}
                onSelect={() => field.onChange(category)}
              />
            ))}
          </WrappingRow>
        )}
      />
      <ThemedText variant="subheadStrong">Difficulty</ThemedText>
      <Controller
        control={control}
        name="difficulty"
        render={({ field }) => (
          <SegmentedPicker
            label="Difficulty"
            values={DIFFICULTIES}
            valueLabels={DIFFICULTY_LABELS}
            selectedValue={field.value}
            onSelect={field.onChange}
          />
        )}
      />
    </>
  );
}
