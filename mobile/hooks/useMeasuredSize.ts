import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns one dimension of a view, and the view's onLayout handler. */
export function useMeasuredSize(
  dimension: 'width' | 'height',
  initialSize = 0,
): [number, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);
  return [size, (event) => setSize(event.nativeEvent.layout[dimension])];
}
