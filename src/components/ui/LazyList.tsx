import { Children, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps } from 'react-native';

type Props<T> = Omit<ScrollViewProps, 'children'> & {
  items: readonly T[];
  /** An element with no key is known by its place. */
  renderItem: (item: T, index: number) => ReactNode;
  header?: ReactNode;
  /** Comes after the last item, so it waits until that is drawn. */
  footer?: ReactNode;
  /** How many items fill a phone's screen. */
  screenful?: number;
  /** The index of an item that is drawn however far along it is. */
  through?: number;
  ref?: Ref<ScrollViewInstance>;
};

/**
 * Draws a screenful of items, and another whenever the end is near. It measures and recycles
 * nothing, so it opens faster than a FlatList, can lie inside another scroller, and suits hundreds of items but not thousands.
 */
export function LazyList<T>(props: Props<T>) {
  const { items, renderItem, header, footer, screenful = 10, through = 0, ...scroller } = props;
  const [count, setCount] = useState(screenful);
  if (through >= count) setCount(through + screenful);
  const lengths = useRef({ view: 0, content: Infinity, scrolled: 0 });
  const [side, axis] = scroller.horizontal ? (['width', 'x'] as const) : (['height', 'y'] as const);
  const complete = count >= items.length;

  function drawIfNearEnd(measured: Partial<typeof lengths.current>) {
    const { view, content, scrolled } = Object.assign(lengths.current, measured);
    // Until the owner scrolls, it is enough that the view is full.
    const ahead = scrolled > 0 ? view : 0;
    if (!complete && content > 0 && scrolled + view + ahead >= content) setCount(count + screenful);
  }

  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      {...scroller}
      onLayout={({ nativeEvent }) => drawIfNearEnd({ view: nativeEvent.layout[side] })}
      onContentSizeChange={(width, height) => drawIfNearEnd({ content: { width, height }[side] })}
      onScroll={({ nativeEvent: { layoutMeasurement, contentSize, contentOffset } }) =>
        drawIfNearEnd({
          view: layoutMeasurement[side],
          content: contentSize[side],
          scrolled: contentOffset[axis],
        })
      }
    >
      {header}
      {Children.toArray(items.slice(0, count).map(renderItem))}
      {complete && footer}
    </ScrollView>
  );
}
