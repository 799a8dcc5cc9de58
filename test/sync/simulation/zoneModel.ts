import { expect } from 'vitest';

export type StoredStroke = { id: string; zone: string; points: number[]; status: string; order: number; rev: number };

/** Any value that identifies a device. */
type Device = object;

type ModelStroke = {
  id: string;
  device: Device;
  /** Absolute x, y and time of every point that was drawn. */
  points: number[];
  /** An `interrupted` stroke was cancelled or its app was killed, so the server may have any prefix of it, or nothing. */
  state: 'live' | 'finished' | 'interrupted' | 'verified';
  /** The visibility at the last convergence. */
  wasVisible: boolean;
  /** The visibility that each device has set last since then. */
  visibilityByDevice: Map<Device, boolean>;
};

/**
 * What one person did in their zone, recorded without any code of the client or the server.
 *
 * With one active device it predicts the picture exactly. With two, the order of arrival decides: each device's strokes
 * keep their order, and a stroke ends with the status that one of the devices set last.
 */
export class ZoneModel {
  private strokes: ModelStroke[] = [];
  private readonly activeDevices = new Set<Device>();
  private readonly redoStacks = new Map<Device, string[]>();

  getLiveStroke(device: Device) {
    return this.strokes.find((stroke) => stroke.device === device && stroke.state === 'live');
  }

  beginStroke(device: Device, id: string, points: number[]) {
    this.activeDevices.add(device);
    this.strokes.push({ id, device, points, state: 'live', wasVisible: true, visibilityByDevice: new Map() });
  }

  endStroke(device: Device, cause: 'finish' | 'cancel' | 'kill') {
    const stroke = this.getLiveStroke(device);
    if (!stroke) return;
    stroke.state = cause === 'finish' ? 'finished' : 'interrupted';
    if (cause === 'finish') this.redoStacks.delete(device);
    if (cause === 'cancel') this.setVisibility(device, stroke.id, false);
  }

  /** `visibleIds` are the finished strokes on the device's screen at the tap. */
  undo(device: Device, visibleIds: string[]) {
    const id = visibleIds.at(-1);
    if (id === undefined) return;
    this.redoStacks.set(device, [...(this.redoStacks.get(device) ?? []), id]);
    this.setVisibility(device, id, false);
  }

  /** `paintedIds` are the finished and live strokes on the device's screen at the tap. */
  redo(device: Device, paintedIds: string[]) {
    const redoStack = this.redoStacks.get(device) ?? [];
    const index = redoStack.findLastIndex((id) => !paintedIds.includes(id));
    if (index >= 0) this.setVisibility(device, redoStack.splice(index)[0]!, true);
  }

  /** Returns what a device that took part in the last convergence must show now, or null if timing decides it. */
  predictVisibleIds(device: Device): string[] | null {
    const isVisible = (stroke: ModelStroke) => stroke.visibilityByDevice.get(device) ?? stroke.wasVisible;
    const visibleStrokes = this.strokes.filter((stroke) => stroke.state !== 'live' && isVisible(stroke));
    const isOtherDeviceActive = [...this.activeDevices].some((other) => other !== device);
    if (isOtherDeviceActive || visibleStrokes.some(({ state }) => state === 'interrupted')) return null;
    return visibleStrokes.map(({ id }) => id);
  }

  /** Asserts that `storedStrokes`, in paint order, are a permitted outcome, and continues from that outcome. */
  verifyStoredStrokes(storedStrokes: StoredStroke[]) {
    const storedIds = storedStrokes.map(({ id }) => id);
    expect(
      this.strokes.map(({ id }) => id),
      'strokes that were drawn',
    ).toEqual(expect.arrayContaining(storedIds));
    for (const device of new Set(this.strokes.map((stroke) => stroke.device))) {
      const requiredIds = this.strokes
        .filter((stroke) => stroke.state === 'verified' || (stroke.state === 'finished' && stroke.device === device))
        .map(({ id }) => id);
      expect(
        storedIds.filter((id) => requiredIds.includes(id)),
        'stored order',
      ).toEqual(requiredIds);
    }
    this.strokes = storedStrokes.map((stored) => verifyStroke(this.getStroke(stored.id), stored));
    this.activeDevices.clear();
  }

  private getStroke(strokeId: string) {
    return this.strokes.find(({ id }) => id === strokeId)!;
  }

  private setVisibility(device: Device, strokeId: string, isVisible: boolean) {
    this.activeDevices.add(device);
    this.getStroke(strokeId).visibilityByDevice.set(device, isVisible);
  }
}

function verifyStroke(stroke: ModelStroke, stored: StoredStroke): ModelStroke {
  const points: number[] = [];
  for (const [index, delta] of stored.points.entries()) points.push((points[index - 3] ?? 0) + delta);
  const expectedPoints = stroke.state === 'interrupted' ? stroke.points.slice(0, points.length) : stroke.points;
  expect(points.join(), `points of ${stroke.id}`).toBe(expectedPoints.join());

  const isVisible = stored.status !== 'undone';
  const { visibilityByDevice, wasVisible } = stroke;
  const permittedVisibilities = visibilityByDevice.size > 0 ? [...visibilityByDevice.values()] : [wasVisible];
  expect(permittedVisibilities, `permitted visibilities of ${stroke.id}`).toContain(isVisible);
  if (stroke.state === 'finished') expect(stored.status, `status of ${stroke.id}`).not.toBe('drawing');

  return { ...stroke, points, state: 'verified', wasVisible: isVisible, visibilityByDevice: new Map() };
}
