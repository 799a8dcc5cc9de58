import type { Stroke } from '@halfsies/shared';
import type { DeviceStorage } from '../storage/deviceStorage';
import { SEGMENT_FORMAT } from '../storage/formats';
import { isSameScope, type CopyScope } from './copyScope';
import { mergeStroke } from './mergeStroke';
import { findContiguousRev, mergeRevRanges, type RevRange } from './revRanges';

/** Small segments are merged when there are this many, or when together they reach the full size. */
const MAX_SMALL_SEGMENTS = 32;
const FULL_SEGMENT_BYTES = 128 * 1024;

const ESTIMATED_BYTES_PER_STROKE = 250;
const ESTIMATED_BYTES_PER_VALUE = 3;

type Segment = { key: string; revRanges: RevRange[]; strokes: Stroke[] };

/**
 * A room's strokes on disk, as immutable segments under random keys.
 *
 * A segment holds every stroke whose latest change lies in its `revRanges`. The cursor is not stored but derived from
 * the ranges of the readable segments, so a failed write, a corrupt value or another tab can only lower it.
 */
export class SegmentLog {
  private smallSegments: Segment[] = [];

  constructor(
    private readonly storage: DeviceStorage,
    private readonly createUuid: () => string,
    private readonly keyPrefix: string,
  ) {}

  /**
   * Merges the segments of one scope, and deletes the others and the unreadable ones. The scope is that of the first
   * segment that matches `seat`, if one is given; the server's next answer corrects a stale scope.
   */
  async readStrokes(seat?: string): Promise<{ scope: CopyScope | null; strokes: Map<string, Stroke>; cursor: number }> {
    let scope: CopyScope | null = null;
    const segments: Segment[] = [];
    for (const [key, text] of (await this.storage.readEntries(this.keyPrefix)) ?? []) {
      const segment = SEGMENT_FORMAT.parse(text);
      if (segment && (seat === undefined || segment.seat === seat))
        scope ??= { seat: segment.seat, epoch: segment.epoch };
      if (segment && isSameScope(segment, scope)) segments.push({ ...segment, key });
      else void this.storage.writeItem(key, null);
    }
    const { strokes, revRanges } = mergeSegments(segments);

    // A segment that is small without its superseded strokes joins the next merge, which reclaims their space.
    const isCurrent = (stroke: Stroke) => strokes.get(stroke.id)?.rev === stroke.rev;
    this.smallSegments = segments
      .map((segment) => ({ ...segment, strokes: segment.strokes.filter(isCurrent) }))
      .filter((segment) => estimateBytes([segment]) < FULL_SEGMENT_BYTES / 2);

    return { scope, strokes, cursor: findContiguousRev(revRanges) };
  }

  async appendSegment({ seat, epoch }: CopyScope, revRange: RevRange, strokes: Stroke[]): Promise<void> {
    const segment: Segment = { key: this.keyPrefix + this.createUuid(), revRanges: [revRange], strokes };
    const candidates = [...this.smallSegments, segment];
    if (candidates.length >= MAX_SMALL_SEGMENTS || estimateBytes(candidates) >= FULL_SEGMENT_BYTES) {
      const merged = mergeSegments(candidates);
      segment.revRanges = merged.revRanges;
      segment.strokes = [...merged.strokes.values()];
      // These deletions share the transaction of the write below.
      for (const { key } of this.smallSegments.splice(0)) void this.storage.writeItem(key, null);
    }
    if (estimateBytes([segment]) < FULL_SEGMENT_BYTES) this.smallSegments.push(segment);

    const { key, ...content } = segment;
    await this.storage.writeItem(key, SEGMENT_FORMAT.serialize({ seat, epoch, ...content }));
  }
}

function mergeSegments(segments: readonly Segment[]): { strokes: Map<string, Stroke>; revRanges: RevRange[] } {
  const strokes = new Map<string, Stroke>();
  for (const segment of segments) {
    for (const stroke of segment.strokes) mergeStroke(strokes, stroke);
  }
  return { strokes, revRanges: mergeRevRanges(segments.flatMap((segment) => segment.revRanges)) };
}

function estimateBytes(segments: readonly Segment[]): number {
  let byteCount = 0;
  for (const { strokes } of segments) {
    for (const { points } of strokes) {
      byteCount += ESTIMATED_BYTES_PER_STROKE + points.length * ESTIMATED_BYTES_PER_VALUE;
    }
  }
  return byteCount;
}
