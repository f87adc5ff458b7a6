import { useState } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Circle, Path, Polyline, Rect, Text as Label } from 'react-native-svg';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { useScreenQuery } from '@/components/shared/journal/useQuery';
import { Block } from '@/components/ui/Block';
import { Pending } from '@/components/ui/Pending';
import { Hint, Text, useColors } from '@/components/ui/themed';
import { WEB_FONT } from '@/config/theme';
import type { Unit } from '@/config/units';
import { readWeights } from '@/services/journal/dailyEntries';
import type { Dog } from '@/utils/model/records';
import { LABEL_SIZE, layOutChart, type WeightPoint } from '@/utils/weight/chart';
import {
  breedRange,
  describeRange,
  GUIDANCE_NOTE,
  isPuppy,
  type KgRange,
} from '@/utils/weight/guidance';

type Props = { weights: WeightPoint[]; range: KgRange | null; dog: Dog; unit: Unit };

const HEIGHT = 200;
/** Stands in for the one frame before the view is measured. */
const USUAL_WIDTH = 326;

function Plot({ weights, range, dog, unit }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(USUAL_WIDTH);
  const chart = layOutChart(weights, range, dog, unit, { width, height: HEIGHT });
  if (!chart) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={chart.description}
      // A hidden screen measures as 0 wide.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Svg width="100%" height={HEIGHT}>
        {chart.band && <Rect testID="band" {...chart.band} fill={colors.band} />}
        <Path d={chart.grid} stroke={colors.outline} strokeOpacity={0.3} />
        {chart.labels.map(({ text, ...place }) => (
          <Label
            key={text}
            {...place}
            fill={colors.muted}
            fontSize={LABEL_SIZE}
            fontFamily={Platform.select({ web: WEB_FONT })}
          >
            {text}
          </Label>
        ))}
        <Polyline
          points={chart.line}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {chart.dots.map((dot, index) => (
          <Circle key={index} testID="point" {...dot} fill={colors.accent} />
        ))}
      </Svg>
    </View>
  );
}

export function WeightChart({ dog }: { dog: Dog }) {
  const { settings, today } = useJournal();
  const weights = useScreenQuery(readWeights, [dog.id], ['weights']);
  const range = breedRange(dog);

  if (!weights.data) return <Pending query={weights} />;
  if (weights.data.length === 0) return null;
  return (
    <Block>
      <Plot weights={weights.data} range={range} dog={dog} unit={settings.weightUnit} />
      <View>
        <Text type="label">{describeRange(dog, settings.weightUnit, weights.data)}</Text>
        {range && (
          <Hint>
            {isPuppy(dog, today) && 'Adult ranges may not apply under 12 months. '}
            {GUIDANCE_NOTE}
          </Hint>
        )}
      </View>
    </Block>
  );
}
