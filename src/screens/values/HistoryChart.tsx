import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle, Polyline, Rect, Text as SvgText} from 'react-native-svg';

import type {AnalytePoint} from '../../api/types.generated';
import {Row, Text} from '../../components';
import {fonts, radii, tones, typography, useTheme} from '../../theme';
import {useDateFormat} from '../../utils/useDateFormat';
import {
  dropOverlappingLabels,
  layOutChart,
  type PlottedPoint,
} from './chartLayout';
import {SEVERITY_TONES} from './FlagBadge';
import {getSeverity} from './valueRules';

const HEIGHT = 210;
/** SVG text ignores the system's font scale, so the chart applies it, up to this limit. */
const MAX_FONT_SCALE = 1.25;
const CHARACTER_WIDTH_EM = 0.6;
const DATE_LABEL_WIDTH_EM = 4.2;
const LABEL_GAP = 8;
/** Over a shorter period, a month alone would repeat along the axis. */
const MONTH_LABEL_MIN_SPAN_MS = 180 * 86_400_000;

function estimateWidth(texts: (string | undefined)[], fontSize: number) {
  const characterCount = Math.max(...texts.map(text => text?.length ?? 0));
  return characterCount * CHARACTER_WIDTH_EM * fontSize;
}

interface HistoryChartProps {
  /** Newest first, each with an exact number. */
  points: AnalytePoint[];
  newest: AnalytePoint;
  oldest: AnalytePoint;
}

export function HistoryChart({points, newest, oldest}: HistoryChartProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate} = useDateFormat();
  const [width, setWidth] = useState(0);
  const {fontScale} = useWindowDimensions();
  const fontSize =
    typography.caption.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const dateWidth = DATE_LABEL_WIDTH_EM * fontSize;

  const limitWidth = estimateWidth(
    [newest.value.rangeLow?.text, newest.value.rangeHigh?.text],
    fontSize,
  );
  const valueWidth = estimateWidth(
    points.map(({value}) => value.valueText),
    fontSize,
  );
  const layout = layOutChart(
    points,
    {
      left: limitWidth && limitWidth + LABEL_GAP,
      right: width,
      top: fontSize + 4,
      bottom: HEIGHT - fontSize - 16,
    },
    Math.max(dateWidth, valueWidth) / 2,
  );
  const dateStyle =
    Date.parse(newest.date) - Date.parse(oldest.date) < MONTH_LABEL_MIN_SPAN_MS
      ? 'dayMonth'
      : 'monthYear';
  const getX = ({x}: PlottedPoint) => x;
  const labelProps = {
    fontFamily: fonts.regular,
    fontSize,
    fill: colors.textSecondary,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('values.history.chart', {
        count: points.length,
        from: formatDate(oldest.date, 'longDate', oldest.timeZone),
        to: formatDate(newest.date, 'longDate', newest.timeZone),
      })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View style={styles.plot}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {layout.bands.map(({left, right, top, bottom}, index) => (
              <Rect
                key={index}
                x={left}
                y={top}
                width={right - left}
                height={bottom - top}
                rx={4}
                fill={colors.successContainer}
              />
            ))}
            {dropOverlappingLabels(layout.limits, ({y}) => y, fontSize).map(
              ({y, text}) => (
                <SvgText key={text} {...labelProps} x={0} y={y + fontSize / 3}>
                  {text}
                </SvgText>
              ),
            )}
            <Polyline
              points={layout.points.map(({x, y}) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {layout.points.map(({point, x, y}, index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={6}
                fill={
                  colors[
                    tones[SEVERITY_TONES[getSeverity(point.value)]].foreground
                  ]
                }
                stroke={colors.surface}
                strokeWidth={2}
              />
            ))}
            {dropOverlappingLabels(
              layout.points,
              getX,
              valueWidth + LABEL_GAP,
            ).map(({point, x, y}) => (
              <SvgText
                key={x}
                {...labelProps}
                fontFamily={fonts.semibold}
                fill={colors.text}
                textAnchor="middle"
                x={x}
                y={y - 13}>
                {point.value.valueText}
              </SvgText>
            ))}
            {dropOverlappingLabels(layout.points, getX, dateWidth).map(
              ({point, x}) => (
                <SvgText
                  key={x}
                  {...labelProps}
                  textAnchor="middle"
                  x={x}
                  y={HEIGHT - 6}>
                  {formatDate(point.date, dateStyle, point.timeZone)}
                </SvgText>
              ),
            )}
          </Svg>
        )}
      </View>
      {layout.bands.length > 0 && (
        <Row gap="sm" justify="center" style={styles.legend}>
          <View
            style={[
              styles.swatch,
              {
                backgroundColor: colors.successContainer,
                borderColor: colors.referenceRange,
              },
            ]}
          />
          <Text variant="caption" style={styles.legendText}>
            {t('values.history.band')}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {height: HEIGHT},
  legend: {marginTop: LABEL_GAP},
  legendText: {flexShrink: 1},
  swatch: {width: 20, height: 12, borderWidth: 1, borderRadius: radii.slot / 2},
});
