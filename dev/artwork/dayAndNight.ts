import { randomUUID } from 'node:crypto';
import { getBrushOpacity, type ZoneStrokes } from '@halfsies/ink';
import { clampPointsToZone, PointEncoder, type Brush, type StrokeContent, type Zone } from '@halfsies/shared';
import {
  getPolarPosition,
  sampleCurve,
  traceArc,
  traceHalfHeart,
  tracePetal,
  tracePolyline,
  traceSpiral,
  traceStar,
  type Position,
} from './shapes';

type StrokePlan = readonly [brush: Brush, color: string, size: number, path: readonly Position[]];

const POINT_INTERVAL_MS = 16;
const HEART_CENTER: Position = [1000, 640];
const SUN_CENTER: Position = [235, 250];
const FLOWER_CENTER: Position = [350, 770];

function repeatAround(count: number, createPlan: (turns: number) => StrokePlan): StrokePlan[] {
  return Array.from({ length: count }, (_, index) => createPlan(index / count));
}

/** One hill line runs through both zones. */
function traceHill(startX: number, endX: number, depth = 0): Position[] {
  return sampleCurve((fraction) => {
    const x = startX + (endX - startX) * fraction;
    return [x, 1175 + depth - 50 * Math.cos((x - 380) / 205)];
  });
}

const DAY_PLANS: StrokePlan[] = [
  ['airbrush', '#FFF1A8', 64, traceArc(SUN_CENTER, 110)],
  ['marker', '#FFC82E', 64, traceSpiral(SUN_CENTER, 68, 3)],
  ['marker', '#FF7A2F', 14, traceArc(SUN_CENTER, 100)],
  ...repeatAround(12, (turns) => [
    'marker',
    '#FF7A2F',
    14,
    [getPolarPosition(SUN_CENTER, 135, turns), getPolarPosition(SUN_CENTER, 178, turns)],
  ]),
  ['marker', '#7A4A2B', 20, [[200, 232]]],
  ['marker', '#7A4A2B', 20, [[270, 232]]],
  ['marker', '#7A4A2B', 11, traceArc([235, 255], 42, 0.35, 0.65)],
  ['rainbow', '#E02D3C', 40, traceArc([715, 330], 185, -0.23, 0.23)],
  ['rainbow', '#5BB8FF', 40, traceArc([715, 330], 135, -0.222, 0.222)],
  ...[35, 95, 155, 215, 275].map((depth): StrokePlan => ['marker', '#CDEFB4', 64, traceHill(0, 999, depth)]),
  ...[80, 190].map((depth): StrokePlan => ['spray', '#2FB457', 64, traceHill(0, 999, depth)]),
  ['marker', '#12705A', 14, traceHill(0, 999)],
  ['marker', '#2FB457', 18, sampleCurve((fraction) => [350 + 30 * Math.sin(fraction * 3), 800 + 320 * fraction])],
  ['calligraphy', '#2FB457', 22, tracePetal([374, 1060], 130, 0.17)],
  ...repeatAround(5, (turns) => [
    'marker',
    '#F0C4F4',
    64,
    [FLOWER_CENTER, getPolarPosition(FLOWER_CENTER, 130, turns)],
  ]),
  ...repeatAround(5, (turns) => ['calligraphy', '#7C3AED', 24, tracePetal(FLOWER_CENTER, 165, turns)]),
  ['marker', '#FFC82E', 64, traceArc(FLOWER_CENTER, 14)],
  ...[210, 165, 120, 75, 30].map((width): StrokePlan => [
    'airbrush',
    '#FFB8C6',
    36,
    traceHalfHeart(HEART_CENTER, -width),
  ]),
  ['marker', '#F0436E', 26, traceHalfHeart(HEART_CENTER, -250)],
];

const NIGHT_PLANS: StrokePlan[] = [
  ...[35, 95, 155, 215, 275].map((depth): StrokePlan => ['marker', '#1E2F7A', 64, traceHill(1000, 1999, depth)]),
  ['neon', '#4D6BFF', 14, traceHill(1000, 1999)],
  ['neon', '#FFE600', 22, [...traceArc([1720, 290], 150, 0.03, 0.67), ...traceArc([1655, 243], 137, 0.6, 0.118)]],
  ['neon', '#00E5FF', 16, traceStar([1320, 220], 74, -0.03)],
  ['neon', '#00E5FF', 18, traceStar([1500, 680], 96, 0.03)],
  ['neon', '#00E5FF', 14, traceStar([1840, 620], 54, 0)],
  ...(
    [
      [1120, 130],
      [1470, 420],
      [1920, 110],
      [1680, 560],
      [1330, 960],
      [1910, 860],
      [1160, 1060],
    ] as const
  ).map((position): StrokePlan => ['neon', '#FFF1A8', 14, [position]]),
  ['neon', '#D42BFF', 16, tracePolyline([1570, 1125], [1570, 985], [1670, 885], [1770, 985], [1770, 1125])],
  ['neon', '#FF6A00', 14, tracePolyline([1642, 1005], [1698, 1005], [1698, 1061], [1642, 1061], [1642, 1005])],
  ['neon', '#FF2E88', 28, traceHalfHeart(HEART_CENTER, 250)],
];

function createStrokes(zone: Zone, plans: StrokePlan[]): StrokeContent[] {
  return plans.map(([brush, color, size, path], seed) => {
    const encoder = new PointEncoder();
    path.forEach(([x, y], index) => encoder.appendPoint(Math.round(x), Math.round(y), index * POINT_INTERVAL_MS));
    const points = clampPointsToZone(encoder.points, zone);
    return { id: randomUUID(), zone, brush, color, size, opacity: getBrushOpacity(brush), seed, points };
  });
}

/** A day on the left, a night on the right, and a heart across the divider. Each call gives new stroke ids. */
export function createDayAndNightStrokes(): ZoneStrokes {
  return { left: createStrokes('left', DAY_PLANS), right: createStrokes('right', NIGHT_PLANS) };
}
