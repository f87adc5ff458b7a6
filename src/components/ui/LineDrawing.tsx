import Svg, { Path } from 'react-native-svg';
import { LINE_STYLE } from '../../config/icons';
import { layout } from './layout';

export type LineDrawingProps = { path: string; stroke: string; size: number };

export const LineDrawing = ({ path, stroke, size }: LineDrawingProps) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={layout.rigid}>
    <Path d={path} stroke={stroke} {...LINE_STYLE} />
  </Svg>
);
