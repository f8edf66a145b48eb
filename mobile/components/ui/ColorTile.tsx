import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TILE_COLORS, type TileColor } from '@/theme';
import { getInitials } from '@/utils/formatting';

import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';

const TILE_SIZES = { small: 30, medium: 38, large: 48, extraLarge: 60 };
const SHADING_COLORS = ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.18)'] as const;

interface TileProps {
  color: TileColor;
  size: keyof typeof TILE_SIZES;
}

function ColorTile({ color, size, children }: TileProps & { children: ReactNode }): ReactElement {
  const length = TILE_SIZES[size];
  const tileStyle = { width: length, height: length, borderRadius: length * 0.28, backgroundColor: TILE_COLORS[color] };
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      <LinearGradient colors={SHADING_COLORS} style={styles.content}>
        {children}
      </LinearGradient>
    </View>
  );
}

export function IconTile({ icon, ...tileProps }: TileProps & { icon: IconName }): ReactElement {
  return (
    <ColorTile {...tileProps}>
      <ThemedIcon name={icon} size={Math.round(TILE_SIZES[tileProps.size] * 0.52)} color="onFill" />
    </ColorTile>
  );
}

export function InitialsAvatar({ name, ...tileProps }: TileProps & { name: string }): ReactElement {
  return (
    <ColorTile {...tileProps}>
      <ThemedText
        variant="title3"
        color="onFill"
        allowFontScaling={false}
        style={{ fontSize: TILE_SIZES[tileProps.size] * 0.37 }}
      >
        {getInitials(name)}
      </ThemedText>
    </ColorTile>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
