/** @import { Point } from '../../../domain/tasks/check-in.js' */
import { View } from 'react-native';
import Svg, { Circle, Path, Polygon } from 'react-native-svg';
import { flattenAround } from '../../../domain/rounds/flatten.js';
import { radius, useAppTheme } from '../theme/theme';

const MARGIN = 10;

/**
 * Places points in a square, north up, at one scale in both directions.
 * @param {Point[]} points at least one
 * @param {number} side
 */
function fitInto(points, side) {
  const flatten = flattenAround(points[0]);
  const spots = points.map(flatten);
  const [xs, ys] = [spots.map(({ x }) => x), spots.map(({ y }) => y)];
  const [west, east] = [Math.min(...xs), Math.max(...xs)];
  const [south, north] = [Math.min(...ys), Math.max(...ys)];
  const scale = (side - 2 * MARGIN) / Math.max(east - west, north - south, 1);
  return (/** @type {Point} */ point) => {
    const { x, y } = flatten(point);
    return {
      cx: Math.round(side / 2 + (x - (west + east) / 2) * scale),
      cy: Math.round(side / 2 - (y - (south + north) / 2) * scale),
    };
  };
}

/**
 * Doors as dots, with no map behind them.
 * @param {object} props
 * @param {string} props.label
 * @param {number} props.side
 * @param {Point[]} props.points drawn faintly
 * @param {Point[]} props.strong those among them that stand out
 * @param {Point | null} [props.ringed]
 * @param {boolean} [props.joined] as a loop, in the order of `points`
 */
export function Sketch({ label, side, points, strong, ringed, joined }) {
  const { colors } = useAppTheme();
  if (points.length === 0) return null;
  const place = fitInto(points, side);
  const size = Math.max(2.5, Math.min(7, side / Math.sqrt(points.length) / 4));
  /** One path for all: a thousand elements would be slow to draw. @param {Point[]} some */
  const dots = (some) =>
    [...new Set(some.map(place).map(({ cx, cy }) => `M${cx} ${cy}h0.01`))].join('');
  const pen = /** @type {const} */ ({ strokeWidth: size, strokeLinecap: 'round' });
  const ground = { backgroundColor: colors.surfaceVariant, borderRadius: radius.control };
  return (
    <View accessible role="img" aria-label={label} style={[ground, { width: side, height: side }]}>
      <Svg width={side} height={side}>
        {joined && (
          <Polygon
            points={points.map(place).flatMap(({ cx, cy }) => [cx, cy])}
            fill="none"
            stroke={colors.outline}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        )}
        <Path d={dots(points)} stroke={colors.outline} {...pen} strokeWidth={size * 0.6} />
        {strong.length > 0 && <Path d={dots(strong)} stroke={colors.primary} {...pen} />}
        {ringed && (
          <Circle {...place(ringed)} r={7} fill="none" stroke={colors.brass} strokeWidth={2.5} />
        )}
      </Svg>
    </View>
  );
}
