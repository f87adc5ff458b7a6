import { LINE_STYLE } from '../../config/icons';
import type { LineDrawingProps } from './LineDrawing';

// react-native-svg would make each icon two touchable components, which every row pays for.
export const LineDrawing = ({ path, stroke, size }: LineDrawingProps) => (
  <svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={{ flex: 'none' }}>
    <path d={path} stroke={stroke} {...LINE_STYLE} />
  </svg>
);
