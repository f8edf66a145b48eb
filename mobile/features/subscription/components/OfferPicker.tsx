import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '@/components/ui/SpringPressable';
import { StatusTag } from '@/components/ui/StatusTag';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme';
import type { Offer, PlanId } from '@/types/subscription';
import { joinLabels } from '@/utils/formatting';

import { formatOfferPrice, PLAN_LABELS } from '../subscriptionText';

interface OfferPickerProps {
  offers: readonly Offer[];
  selectedPlanId: PlanId | undefined;
  onSelect(planId: PlanId): void;
}

export function OfferPicker({ offers, selectedPlanId, onSelect }: OfferPickerProps): ReactElement {
  const { palette } = useTheme();

  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {offers.map((offer) => {
        const { planId, trialText } = offer;
        const isSelected = planId === selectedPlanId;
        const borderColor = isSelected ? palette.text.accent : palette.separator;
        return (
          <SpringPressable
            key={planId}
            role="radio"
            aria-checked={isSelected}
            aria-label={joinLabels([PLAN_LABELS[planId], formatOfferPrice(offer), trialText ?? undefined])}
            hasSelectionHaptic
            onPress={() => onSelect(planId)}
            style={[styles.offer, { backgroundColor: palette.fieldFill, borderColor }]}
          >
            <View style={styles.text}>
              <ThemedText variant="title3">{formatOfferPrice(offer)}</ThemedText>
              <WrappingRow>
                <ThemedText variant="subhead" color="secondary">
                  {PLAN_LABELS[planId]}
                </ThemedText>
                {trialText !== null && <StatusTag label={trialText} tone="success" />}
              </WrappingRow>
            </View>
            <ThemedIcon
              name={isSelected ? 'check-circle' : 'circle'}
              size={24}
              color={isSelected ? 'accent' : 'secondary'}
            />
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  text: { flex: 1, gap: 2 },
});
