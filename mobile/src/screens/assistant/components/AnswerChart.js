import { formatCompactNumber } from '@roadlark/assistant';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Rect, Text } from 'react-native-svg';
import { computeChartScale } from '../../../domain/chartScale';
import tokens from '../../../theme/tokens.json';
import { useColors } from '../../../theme/useColors';
import { getBarTone } from './barTone';

const CHART_HEIGHT = 128;
const PLOT_TOP = 8;
const PLOT_BOTTOM = CHART_HEIGHT - 22;
const CHARACTER_WIDTH = 7;
const MAX_BAR_WIDTH = 36;

function LineSeries({ points, zeroY, color }) {
  const coordinates = points.map(({ x, y }) => `${x},${y}`).join(' ');
  return (
    <>
      <Polygon
        points={`${points[0].x},${zeroY} ${coordinates} ${points.at(-1).x},${zeroY}`}
        fill={color}
        fillOpacity={0.14}
      />
      <Polyline
        points={coordinates}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={points.at(-1).x} cy={points.at(-1).y} r={4} fill={color} />
    </>
  );
}

/** Draws `values` as columns or as a line. When the labels do not all fit, the first and the last are shown. */
export default function AnswerChart({ chartType, title, labels, values, lang }) {
  const { t } = useTranslation('assistant');
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { ticks, toFraction } = computeChartScale(values);
  const tickLabels = ticks.map((tick) => formatCompactNumber(tick, { lang }));
  const plotLeft = Math.max(...tickLabels.map((label) => label.length)) * CHARACTER_WIDTH + 8;
  const slotWidth = (width - plotLeft) / values.length;
  const barWidth = Math.min(slotWidth * 0.6, MAX_BAR_WIDTH);
  const toX = (index) => plotLeft + (index + 0.5) * slotWidth;
  const toY = (value) => PLOT_BOTTOM - toFraction(value) * (PLOT_BOTTOM - PLOT_TOP);
  const zeroY = toY(0);
  const points = values.flatMap((value, index) => (value === null ? [] : { x: toX(index), y: toY(value), value }));
  const axisLabels = labels.every((label) => label.length * CHARACTER_WIDTH <= slotWidth + CHARACTER_WIDTH)
    ? labels.map((label, index) => ({ label, x: toX(index), anchor: 'middle' }))
    : [
        { label: labels[0], x: plotLeft, anchor: 'start' },
        { label: labels.at(-1), x: width, anchor: 'end' },
      ];
  const textProps = { fill: colors.textSecondary, fontSize: 11, fontFamily: tokens.fonts.regular };

  return (
    <View
      accessible
      role="img"
      aria-label={t(`chart.${chartType}`, { title })}
      className="h-32"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > plotLeft && points.length > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          {ticks.map((tick, index) => (
            <Fragment key={tick}>
              <Line x1={plotLeft} x2={width} y1={toY(tick)} y2={toY(tick)} stroke={colors.border} />
              <Text x={plotLeft - 6} y={toY(tick) + 4} textAnchor="end" {...textProps}>
                {tickLabels[index]}
              </Text>
            </Fragment>
          ))}
          {chartType === 'line' ? (
            <LineSeries points={points} zeroY={zeroY} color={colors.brand} />
          ) : (
            points.map(({ x, y, value }) => (
              <Rect
                key={x}
                x={x - barWidth / 2}
                y={Math.min(y, zeroY)}
                width={barWidth}
                height={Math.abs(zeroY - y)}
                rx={4}
                fill={colors[getBarTone(value, values)]}
              />
            ))
          )}
          {axisLabels.map(({ label, x, anchor }) => (
            <Text key={x} x={x} y={CHART_HEIGHT - 5} textAnchor={anchor} {...textProps}>
              {label}
            </Text>
          ))}
        </Svg>
      )}
    </View>
  );
}
