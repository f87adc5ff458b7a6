import { useCallback } from 'react';
import { View } from 'react-native';
import { useJournal } from '@/components/shared/JournalProvider';
import { useScreenQuery } from '@/components/shared/useQuery';
import { Block } from '@/components/ui/Block';
import { Pending } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { readWeights } from '@/services/journal/weights';
import type { Dog } from '@/utils/model/records';
import { breedRange, describeRange, GUIDANCE_NOTE, isPuppy } from '@/utils/weight/guidance';
import { Plot } from './Plot';

const CHANGES = ['weights'] as const;

export function WeightChart({ dog }: { dog: Dog }) {
  const {
    settings: { weightUnit },
    today,
  } = useJournal();
  const weights = useScreenQuery(
    useCallback(() => readWeights(dog.id), [dog.id]),
    CHANGES,
  );
  const range = breedRange(dog);

  if (!weights.data) return <Pending query={weights} />;
  if (weights.data.length === 0) return null;
  return (
    <Block>
      <Plot weights={weights.data} range={range} dog={dog} unit={weightUnit} />
      <View>
        <Text type="label">{describeRange(range, weightUnit)}</Text>
        {range && (
          <Text type="detail" color="muted">
            {isPuppy(dog, today) && 'Adult ranges may not apply under 12 months. '}
            {GUIDANCE_NOTE}
          </Text>
        )}
      </View>
    </Block>
  );
}
