import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { SpringEntrance } from '@/components/ui/SpringEntrance';
import { ThemedText } from '@/components/ui/ThemedText';
import { useBarInsets } from '@/hooks/useBarInsets';
import { MIN_TARGET_SIZE, SPACING, TAB_BAR_HEIGHT } from '@/theme';

import { BlurScope, BlurSurface } from './BlurSurface';
import { TopEdgeFade } from './TopEdgeFade';

const COMPACT_TITLE_SCROLL_OFFSET = 48;

type ScrollProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle' | 'contentContainerStyle'>;

interface TabPageProps {
  title: string;
  subtitle: string;
  /** Renders a ScrollView or a FlashList that takes `scrollProps` and starts with `heading`. */
  children(scrollProps: ScrollProps, heading: ReactElement): ReactNode;
}

/** A tab, whose large title is replaced by a compact one on scroll, and whose content scrolls under the tab bar. */
export function TabPage({ title, subtitle, children }: TabPageProps): ReactElement {
  const { top, bottom } = useBarInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  const scrollProps: ScrollProps = {
    onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > COMPACT_TITLE_SCROLL_OFFSET),
    scrollEventThrottle: 16,
    contentContainerStyle: {
      paddingTop: top + SPACING.md,
      paddingBottom: bottom + TAB_BAR_HEIGHT + SPACING.xl,
      paddingHorizontal: SPACING.lg,
    },
  };
  const heading = (
    <View style={styles.heading}>
      <ThemedText role="heading" variant="largeTitle">
        {title}
      </ThemedText>
      <ThemedText variant="subhead" color="secondary">
        {subtitle}
      </ThemedText>
    </View>
  );
  const bars = (
    <>
      <TopEdgeFade coveredHeight={top} />
      {isScrolled && (
        <SpringEntrance aria-hidden initialOffsetY={-SPACING.md} style={[styles.compactTitle, { top }]}>
          <BlurSurface style={styles.compactTitleSurface}>
            <ThemedText variant="headline" isCentered>
              {title}
            </ThemedText>
          </BlurSurface>
        </SpringEntrance>
      )}
    </>
  );

  return <BlurScope bars={bars}>{children(scrollProps, heading)}</BlurScope>;
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg },
  compactTitle: { position: 'absolute', left: SPACING.md, right: SPACING.md },
  compactTitleSurface: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
