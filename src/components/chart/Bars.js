/** @import { Scale } from './scale' */
import { BarChart } from 'react-native-gifted-charts';
import { useAppTheme } from '../theme/theme';
import { HEADROOM } from './scale';

/**
 * @typedef {object} BarsProps
 * @property {number[]} values
 * @property {Scale} scale
 * @property {number} slot The width that each bar has to itself.
 * @property {number} barWidth
 * @property {number} stepHeight
 */

/**
 * The drawing alone, each bar at the start of its slot. The library's own labels and touch targets cannot be read out or reached by keyboard.
 * @param {BarsProps} props
 */
export function Bars({ values, scale, slot, barWidth, stepHeight }) {
  const { colors } = useAppTheme();
  return (
    <BarChart
      data={values.map((value) => ({ value }))}
      width={slot * values.length}
      height={stepHeight * scale.above}
      stepHeight={stepHeight}
      stepValue={scale.step}
      maxValue={scale.step * scale.above}
      noOfSections={scale.above}
      negativeStepHeight={stepHeight}
      negativeStepValue={scale.step}
      mostNegativeValue={-scale.step * scale.below}
      noOfSectionsBelowXAxis={scale.below}
      barWidth={barWidth}
      spacing={slot - barWidth}
      initialSpacing={0}
      endSpacing={0}
      barBorderTopLeftRadius={2}
      barBorderTopRightRadius={2}
      frontColor={colors.primary}
      yAxisExtraHeight={HEADROOM}
      hideRules
      xAxisThickness={0}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      hideYAxisText
      animationDuration={0}
      disablePress
      disableScroll
    />
  );
}
