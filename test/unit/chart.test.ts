import {scaleChart} from 'scenes/profile/progression-chart/scales';

const NOON = new Date(2027, 0, 7, 12).getTime();
const DAY = 86_400_000;

test('one swim sits in the middle, between round times', () => {
  const {points, timeTicks, dateTicks} = scaleChart([
    {dateMs: NOON, timeMs: 38_000},
  ]);
  expect(points).toEqual([{x: 0.5, y: 0.5}]);
  expect(timeTicks.map(tick => tick.timeMs)).toEqual([37_000, 38_000, 39_000]);
  expect(dateTicks).toEqual([{x: 0.5, dateMs: NOON}]);
});

test('swims on one day are spread out in order', () => {
  const {points} = scaleChart(
    [40_000, 38_000].map(timeMs => ({dateMs: NOON, timeMs})),
  );
  expect(points).toEqual([
    {x: 0.25, y: 0.75},
    {x: 0.75, y: 0.25},
  ]);
});

test('500 swims stay inside the chart, with few enough labels to read', () => {
  const {points, timeTicks, dateTicks} = scaleChart(
    Array.from({length: 500}, (_, index) => ({
      dateMs: NOON + index * DAY,
      timeMs: 95_000 - index * 47,
    })),
  );
  expect(
    points.filter(({x, y}) => x >= 0 && x <= 1 && y > 0 && y < 1),
  ).toHaveLength(500);
  expect(timeTicks.map(tick => tick.timeMs)).toEqual([
    70_000, 80_000, 90_000, 100_000,
  ]);
  expect(dateTicks).toHaveLength(3);
});
