import { useCallback, useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';
import { GUTTER } from '@/config/theme';
import { RevealContext } from './fields/Field';
import { layout } from './themed';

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

// react-native-web has only the older name for this, and it gives the same there.
const focusedInput = () =>
  Platform.OS === 'web'
    ? (TextInput.State.currentlyFocusedField() as unknown as ViewInstance | null)
    : TextInput.State.currentlyFocusedInput();

/** A form's fields. It scrolls to one in error and, when `cramped`, to the one being typed in. */
export function FormScroller({ cramped, children }: { cramped: boolean; children: ReactNode }) {
  const scroller = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);

  // A field reveals itself again whenever this changes.
  const reveal = useCallback((field: ViewInstance) => {
    if (content.current)
      field.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y: y - GUTTER }));
  }, []);

  // The header moves in above an input after the system has scrolled to it.
  function revealInput({ nativeEvent }: LayoutChangeEvent) {
    const room = nativeEvent.layout.height;
    if (!cramped || !content.current) return;
    focusedInput()?.measureLayout(content.current, (_x, y, _width, height) =>
      scroller.current?.scrollTo({ y: Math.max(0, y + height + GUTTER - room), animated: false }),
    );
  }

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={revealInput}>
      <View ref={content} collapsable={false} style={[layout.page, layout.fields]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
