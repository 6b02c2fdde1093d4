/** @import { Scale } from './scale' */
import { BarChart } from 'react-native-gifted-charts';
import { useAppTheme } from '../theme/theme';

const MAX_BAR_WIDTH = 36;

/**
 * @typedef {object} BarsProps
 * @property {number[]} values
 * @property {Scale} scale
 * @property {number} slot The width that each bar has to itself.
 * @property {number} stepHeight
 */

/**
 * The drawing alone. Its own labels and touch targets cannot be read out or reached by keyboard.
 * @param {BarsProps} props
 */
export function Bars({ values, scale, slot, stepHeight }) {
  const { colors } = useAppTheme();
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.62);
  const spacing = slot - barWidth;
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
      spacing={spacing}
      initialSpacing={spacing / 2}
      endSpacing={0}
      barBorderTopLeftRadius={2}
      barBorderTopRightRadius={2}
      frontColor={colors.primary}
      rulesType="solid"
      rulesColor={colors.outlineVariant}
      xAxisColor={colors.outline}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      hideYAxisText
      disablePress
      disableScroll
    />
  );
}
