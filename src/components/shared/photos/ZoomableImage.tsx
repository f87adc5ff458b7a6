import { useRef, useState } from 'react';
import {
  Image,
  PixelRatio,
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { Box, Icon, layout, Touch } from '@/components/ui/themed';
import { GUTTER } from '@/config/theme';
import { CENTRE, fitScale, moved, type Point, type Size } from '@/utils/basics/zoom';

type Props = { uri: string; size: Size; label: string };

/** The point between the fingers, and how far apart they are. One finger has no `spread`. */
type Grip = Point & { spread: number; fingers: number };

const STEPS = [
  { label: 'Zoom out', icon: 'minus', factor: 1 / 2 },
  { label: 'Zoom in', icon: 'add', factor: 2 },
] as const;

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    // A browser would zoom its own page.
    ...(Platform.OS === 'web' && { touchAction: 'none', userSelect: 'none' }),
  },
  steps: { position: 'absolute', right: GUTTER, bottom: GUTTER },
});

/** A picture of `size` pixels, which is dragged, and zoomed by a pinch or with two buttons. */
export function ZoomableImage({ uri, size, label }: Props) {
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [placement, setPlacement] = useState({ ...CENTRE, zoom: 1 });
  const centreOnPage = useRef(CENTRE);
  const lastGrip = useRef<Grip>(null);

  // A phone decodes no more than is laid out, so it is laid out pixel for pixel and then scaled.
  const picture = { width: size.width / PixelRatio.get(), height: size.height / PixelRatio.get() };
  const scale = fitScale(picture, frame) * placement.zoom;
  const transform = [{ translateX: placement.x }, { translateY: placement.y }, { scale }];

  const move = (factor: number, from: Point, to: Point) =>
    setPlacement((before) => moved(before, { factor, from, to }, picture, frame));

  function follow({ nativeEvent: { touches } }: GestureResponderEvent) {
    const [first, second = first] = touches;
    if (!first || !second) return;
    const grip = {
      x: (first.pageX + second.pageX) / 2 - centreOnPage.current.x,
      y: (first.pageY + second.pageY) / 2 - centreOnPage.current.y,
      spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
      fingers: touches.length,
    };
    const last = lastGrip.current;
    lastGrip.current = grip;
    if (last?.fingers !== grip.fingers) return;
    move(last.spread > 0 ? grip.spread / last.spread : 1, last, grip);
  }

  function begin(event: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    centreOnPage.current = {
      x: pageX - locationX + frame.width / 2,
      y: pageY - locationY + frame.height / 2,
    };
    lastGrip.current = null;
    follow(event);
  }

  return (
    <>
      <Box
        ground="block"
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={begin}
        onResponderMove={follow}
        style={styles.frame}
      >
        <View style={{ pointerEvents: 'none', transform }}>
          <Image aria-hidden source={{ uri }} resizeMethod="none" style={picture} />
        </View>
      </Box>
      <View style={[layout.row, styles.steps]}>
        {STEPS.map((step) => (
          <Touch
            key={step.label}
            aria-label={step.label}
            onPress={() => move(step.factor, CENTRE, CENTRE)}
            ground="accentSoft"
            style={layout.round}
          >
            <Icon name={step.icon} />
          </Touch>
        ))}
      </View>
    </>
  );
}
