import Svg, { Path, Rect } from 'react-native-svg';
import { lightTheme } from './theme/theme';

const { masthead, brass, surface } = lightTheme.colors;

/**
 * The product's mark: the ruled lines of a register, the last one ticked.
 * @param {{ size: number }} props
 */
export function ProductMark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={10} fill={masthead} />
      <Path d="M12 15h24M12 23h17M12 31h7" stroke={surface} strokeWidth={3} strokeLinecap="round" />
      <Path
        d="m25 31 4 4 8-9"
        fill="none"
        stroke={brass}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
