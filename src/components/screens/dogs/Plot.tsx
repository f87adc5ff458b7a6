import { Platform, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Rect, Text as Label } from 'react-native-svg';
import { GUTTER, WEB_FONT } from '../../../config/theme';
import type { layOutChart } from '../../../utils/weightChart';
import { useColors } from '../../ui/useColors';

type Props = { chart: NonNullable<ReturnType<typeof layOutChart>>; unit: string };

const HEIGHT = 200;
const MARGIN = { left: 34, top: 24, bottom: 24 };
/** Keeps the first and last points off the edges. */
const INSET = 10;
/** With more points than this, dots would hide the line, so only the latest gets one. */
const MAX_DOTS = 30;

export function Plot({ chart: { points, band, xTicks, yTicks, description }, unit }: Props) {
  const colors = useColors();
  // The screen's gutter and the block's padding, on both sides.
  const width = useWindowDimensions().width - 4 * GUTTER;
  const x = (share: number) => MARGIN.left + INSET + share * (width - MARGIN.left - 2 * INSET);
  const y = (share: number) => MARGIN.top + (1 - share) * (HEIGHT - MARGIN.top - MARGIN.bottom);
  const text = {
    fill: colors.muted,
    fontSize: 12,
    fontFamily: Platform.select({ web: WEB_FONT }),
  };

  return (
    <View accessible role="img" aria-label={description}>
      <Svg width={width} height={HEIGHT}>
        {band && (
          <Rect
            testID="band"
            x={MARGIN.left}
            y={y(band.top)}
            width={width - MARGIN.left}
            height={y(band.bottom) - y(band.top)}
            fill={colors.portrait}
          />
        )}
        <Label {...text} x={MARGIN.left - 6} y={10} textAnchor="end">
          {unit}
        </Label>
        {yTicks.map(({ at, label }) => (
          <G key={label}>
            <Line
              x1={MARGIN.left}
              x2={width}
              y1={y(at)}
              y2={y(at)}
              stroke={colors.outline}
              strokeOpacity={0.3}
            />
            <Label {...text} x={MARGIN.left - 6} y={y(at) + 4} textAnchor="end">
              {label}
            </Label>
          </G>
        ))}
        {xTicks.map(({ at, label }) => (
          <G key={label}>
            <Line x1={x(at)} x2={x(at)} y1={y(0)} y2={y(0) + 5} stroke={colors.outline} />
            <Label
              {...text}
              x={Math.min(x(at), width - label.length * 3.6)}
              y={HEIGHT - 4}
              textAnchor="middle"
            >
              {label}
            </Label>
          </G>
        ))}
        <Polyline
          points={points
            .map((point) => `${x(point.x).toFixed(1)},${y(point.y).toFixed(1)}`)
            .join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {(points.length > MAX_DOTS ? points.slice(-1) : points).map((point, index) => (
          <Circle
            key={index}
            testID="point"
            cx={x(point.x)}
            cy={y(point.y)}
            r={4}
            fill={colors.accent}
          />
        ))}
      </Svg>
    </View>
  );
}
