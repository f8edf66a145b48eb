import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/ColorTile';
import { PanelHeading } from '@/components/ui/PanelHeading';
import { RoundedPanel } from '@/components/ui/RoundedPanel';
import type { IconName } from '@/components/ui/ThemedIcon';
import { SPACING, type TileColor } from '@/theme';

const CARDS: readonly { icon: IconName; color: TileColor; title: string; text: string }[] = [
  {
    icon: 'message-circle',
    color: 'teal',
    title: 'Practice',
    text: 'Say it to someone who pushes back, and takes any way out you offer.',
  },
  {
    icon: 'crosshair',
    color: 'orange',
    title: 'Debrief',
    text: 'See the exact line where it turned, and what to say instead.',
  },
  {
    icon: 'rotate-ccw',
    color: 'purple',
    title: 'Retry',
    text: 'Rewind to that line, try again, and see what got better.',
  },
];

export function OnboardingCards(): ReactElement {
  return (
    <View style={styles.list}>
      {CARDS.map(({ icon, color, title, text }) => (
        <RoundedPanel key={title}>
          <PanelHeading leading={<IconTile icon={icon} color={color} size="large" />} title={title} subtitle={text} />
        </RoundedPanel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
