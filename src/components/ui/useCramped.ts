import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type Part = 'room' | 'header' | 'outcome';

/**
 * Whether a form's header and outcome take over a third of its room, as with large text above a
 * keyboard. They are as high wherever they are put, so moving them never changes the answer.
 */
export function useCramped() {
  const heights = useRef({ room: Infinity, header: 0, outcome: 0 });
  const [cramped, setCramped] = useState(false);

  function measure(part: Part, { nativeEvent }: LayoutChangeEvent) {
    heights.current[part] = nativeEvent.layout.height;
    const { room, header, outcome } = heights.current;
    setCramped(header + outcome > room / 3);
  }

  return { cramped, measure };
}
