import { getLength, type Coordinates } from './bounds';

/** Points are rounded to whole pixels. A knot may move this far to take the staircase out of a slow line. */
const MAX_KNOT_SHIFT = 0.6;
/** The largest distance, in canvas pixels, between the spline and its polyline. */
const TOLERANCE = 0.15;

type Knot = { x: number; y: number; tangentX: number; tangentY: number; maxHandleLength: number };

function createKnot(): Knot {
  return { x: 0, y: 0, tangentX: 0, tangentY: 0, maxHandleLength: 0 };
}

function readKnot(controls: Coordinates, offset: number, knot: Knot): void {
  const x = controls[offset] ?? 0;
  const y = controls[offset + 1] ?? 0;
  const inX = x - (controls[offset - 2] ?? 0);
  const inY = y - (controls[offset - 1] ?? 0);
  const outX = (controls[offset + 2] ?? 0) - x;
  const outY = (controls[offset + 3] ?? 0) - y;
  const inLength = getLength(inX, inY);
  const outLength = getLength(outX, outY);
  const shorterLength = Math.min(inLength, outLength);
  const inScale = inLength === 0 ? 0 : 1 / inLength;
  const outScale = outLength === 0 ? 0 : 1 / outLength;
  const bendX = outX * outScale - inX * inScale;
  const bendY = outY * outScale - inY * inScale;
  const shift = Math.min(shorterLength / 4, MAX_KNOT_SHIFT / getLength(bendX, bendY));

  knot.x = x + bendX * shift;
  knot.y = y + bendY * shift;
  // The mean of two unit vectors shrinks as the turn tightens, which keeps corners sharp.
  knot.tangentX = (inX * inScale + outX * outScale) / 2;
  knot.tangentY = (inY * inScale + outY * outScale) / 2;
  knot.maxHandleLength = shorterLength * 0.75;
}

function appendCubic(polyline: number[], start: Knot, end: Knot): void {
  const chordX = end.x - start.x;
  const chordY = end.y - start.y;
  const handleLength = getLength(chordX, chordY) * 0.37;
  const startSpeed = 3 * Math.min(handleLength, start.maxHandleLength);
  const endSpeed = 3 * Math.min(handleLength, end.maxHandleLength);
  const linearX = start.tangentX * startSpeed;
  const linearY = start.tangentY * startSpeed;
  const cubicX = linearX + end.tangentX * endSpeed - 2 * chordX;
  const cubicY = linearY + end.tangentY * endSpeed - 2 * chordY;
  const squareX = chordX - linearX - cubicX;
  const squareY = chordY - linearY - cubicY;

  const startCross = Math.abs(linearX * chordY - linearY * chordX);
  const endCross = Math.abs(end.tangentX * chordY - end.tangentY * chordX) * endSpeed;
  const deviation = Math.max(startCross, endCross) / (4 * getLength(chordX, chordY));
  const stepCount = Math.ceil(Math.sqrt(deviation / TOLERANCE));
  for (let step = 1; step < stepCount; step++) {
    const t = step / stepCount;
    polyline.push(
      start.x + t * (linearX + t * (squareX + t * cubicX)),
      start.y + t * (linearY + t * (squareY + t * cubicY)),
    );
  }
  polyline.push(end.x, end.y);
}

/** Returns a polyline along a smooth curve through `controls`. The first and last control only steer its ends. */
export function flattenSpline(controls: Coordinates): Coordinates {
  let start = createKnot();
  let end = createKnot();
  readKnot(controls, 2, start);
  const polyline = [start.x, start.y];
  for (let offset = 4; offset < controls.length - 2; offset += 2) {
    readKnot(controls, offset, end);
    appendCubic(polyline, start, end);
    const reusable = start;
    start = end;
    end = reusable;
  }
  return polyline;
}
