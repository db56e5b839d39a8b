import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Polyline, Text} from 'react-native-svg';

import {usePalette} from 'context/palette';
import {useTranslator} from 'context/translator';
import type {PastSwim} from 'domain/bests';
import {totalMs} from 'domain/splits';
import {formatShortTime} from 'domain/time';
import {useMeasuredSize} from 'scenes/shared/useMeasuredSize';
import {fonts} from 'theme/tokens';

import {scaleChart} from './scales';

const HEIGHT = 190;
const MARGIN = {top: 18, right: 18, bottom: 32, left: 64};
/** Beyond this the dots would merge into the line. */
const MOST_DOTS = 60;
const ANCHORS = ['start', 'middle', 'end'] as const;

function ProgressionChart({swims}: {swims: PastSwim[]}) {
  const colours = usePalette();
  const {t, formatDate} = useTranslator();
  const [size, measure] = useMeasuredSize();
  const {points, timeTicks, dateTicks} = scaleChart(
    swims.map(({session, swim}) => ({
      dateMs: Date.parse(session.startedAt),
      timeMs: totalMs(swim),
    })),
  );
  const width = size?.width ?? 0;
  const across = (x: number) =>
    MARGIN.left + x * (width - MARGIN.left - MARGIN.right);
  const down = (y: number) =>
    MARGIN.top + (1 - y) * (HEIGHT - MARGIN.top - MARGIN.bottom);
  const label = {fill: colours.muted, fontFamily: fonts.bold, fontSize: 11};
  const isDense = points.length > MOST_DOTS;

  return (
    <View
      role="img"
      accessible
      aria-label={t('profile.chart', {count: points.length})}
      onLayout={measure}
      style={{height: HEIGHT}}>
      {size && (
        <Svg width={width} height={HEIGHT}>
          {timeTicks.map(({timeMs, y}) => (
            <G key={timeMs}>
              <Line
                x1={across(0)}
                x2={across(1)}
                y1={down(y)}
                y2={down(y)}
                stroke={colours.line}
              />
              <Text
                {...label}
                x={MARGIN.left - 10}
                y={down(y) + 4}
                textAnchor="end">
                {formatShortTime(timeMs)}
              </Text>
            </G>
          ))}
          {dateTicks.map(({dateMs, x}) => (
            <Text
              key={x}
              {...label}
              x={across(x)}
              y={HEIGHT - 12}
              textAnchor={ANCHORS[2 * x]}>
              {formatDate(dateMs)}
            </Text>
          ))}
          <Polyline
            points={points.map(({x, y}) => `${across(x)},${down(y)}`).join(' ')}
            fill="none"
            stroke={colours.accent}
            strokeWidth={isDense ? 1 : 2}
            strokeLinejoin="round"
          />
          {!isDense &&
            points.map(({x, y}, index) => (
              <Circle
                key={index}
                testID="chart-point"
                cx={across(x)}
                cy={down(y)}
                r={3}
                stroke={colours.accent}
                strokeWidth={2}
                fill={
                  swims[index]?.swim.approximate
                    ? colours.panel
                    : colours.accent
                }
              />
            ))}
        </Svg>
      )}
    </View>
  );
}

export default memo(ProgressionChart);
