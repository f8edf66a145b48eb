import { MAX_SCORE, MIN_SCORE } from '@forthright/core';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Polygon, Polyline, Svg, Text } from 'react-native-svg';

import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTheme } from '@/hooks/useTheme';
import { SPACING, TEXT_STYLES } from '@/theme';

import { AxisLabels } from './AxisLabels';

const HEIGHT = 132;
const PLOT_TOP = 24;
const PLOT_BOTTOM = HEIGHT - SPACING.sm;
const PLOT_INSET = SPACING.md;
/** With more points the labels overlap, so only the first and the last are labeled. */
const MAX_LABELED_POINT_COUNT = 10;

interface TrendChartProps {
  label: string;
  /** At least two, oldest first. */
  scores: readonly number[];
}

export function TrendChart({ label, scores }: TrendChartProps): ReactElement {
  const { palette } = useTheme();
  const [width, handleLayout] = useMeasuredSize('width');
  const lastIndex = scores.length - 1;
  const points = scores.map((score, index) => ({
    score,
    x: PLOT_INSET + ((width - 2 * PLOT_INSET) * index) / lastIndex,
    y: PLOT_BOTTOM - ((PLOT_BOTTOM - PLOT_TOP) * score) / (MAX_SCORE - MIN_SCORE),
    isLabeled: scores.length <= MAX_LABELED_POINT_COUNT || index === 0 || index === lastIndex,
  }));
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const areaPoints = `${PLOT_INSET},${PLOT_BOTTOM} ${linePoints} ${width - PLOT_INSET},${PLOT_BOTTOM}`;
  const { fontFamily, fontSize } = TEXT_STYLES.caption1;

  return (
    <View accessible role="img" aria-label={`${label}, oldest first: ${scores.join(', ')}`} onLayout={handleLayout}>
      <Svg width="100%" height={HEIGHT}>
        <Polygon points={areaPoints} fill={palette.text.accent} fillOpacity={0.1} />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={palette.text.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {points.map(({ score, x, y, isLabeled }, index) => (
          <Fragment key={index}>
            <Circle cx={x} cy={y} r={4} fill={palette.text.accent} />
            {isLabeled && (
              <Text
                x={x}
                y={y - 10}
                textAnchor="middle"
                fontFamily={fontFamily}
                fontSize={fontSize}
                fill={palette.text.primary}
              >
                {String(score)}
              </Text>
            )}
          </Fragment>
        ))}
      </Svg>
      <AxisLabels minLabel="Earlier" maxLabel="Latest" />
    </View>
  );
}
