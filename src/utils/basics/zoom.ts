export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** A picture's centre, measured from its frame's. At a `zoom` of 1, it just fits. */
type Placement = Point & { zoom: number };

const MAX_ZOOM = 8;

export const CENTRE: Point = { x: 0, y: 0 };

/** The scale at which the whole picture is in its frame. */
export const fitScale = (picture: Size, frame: Size) =>
  Math.min(frame.width / picture.width, frame.height / picture.height);

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** Zooms by `factor` and brings what was at `from` to `to`, as far as the picture's edges allow. */
export function moved(
  before: Placement,
  { factor, from, to }: { factor: number; from: Point; to: Point },
  picture: Size,
  frame: Size,
): Placement {
  const zoom = clamp(before.zoom * factor, 1, MAX_ZOOM);
  const along = (axis: keyof Point, side: keyof Size) => {
    const hidden = Math.max(0, picture[side] * fitScale(picture, frame) * zoom - frame[side]);
    const wanted = to[axis] + ((before[axis] - from[axis]) * zoom) / before.zoom;
    return clamp(wanted, -hidden / 2, hidden / 2);
  };
  return { zoom, x: along('x', 'width'), y: along('y', 'height') };
}
