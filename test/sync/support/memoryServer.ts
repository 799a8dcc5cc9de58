import { randomUUID } from 'node:crypto';
import {
  DEVICE_EVENT_SCHEMAS,
  ERROR_MESSAGES,
  PointEncoder,
  PRESENCE_TIMEOUT_MS,
  strokeContentSchema,
  ZONES,
  type BroadcastName,
  type DeviceEventName,
  type DeviceEventPayloads,
  type Draft,
  type ErrorCode,
  type Room,
  type Stroke,
  type StrokePage,
  type Zone,
} from '@halfsies/shared';
import { MemoryConnection } from './memoryConnection';

type Handlers = {
  [Name in DeviceEventName]: (sender: MemoryConnection, payload: DeviceEventPayloads[Name]) => object | void;
};

const PAGE_SIZE = 100;

/** An in-memory stand-in for the realtime server: one room, with a member in each zone. */
export class MemoryServer {
  readonly code = 'blue-owl-17';
  readonly seats: Record<Zone, string> = { left: randomUUID(), right: randomUUID() };
  readonly strokes = new Map<string, Omit<Stroke, 'mine'> & { seat: string }>();
  readonly epoch = 'epoch-1';
  private rev = 0;
  private readonly watchers = new Set<MemoryConnection>();
  private readonly liveDrafts = new Map<string, { author: MemoryConnection; draft: Draft }>();

  private readonly handlers: Handlers = {
    'room:join': (sender) => {
      this.watchers.add(sender);
      this.broadcast(sender, 'presence', () => this.getPresence(sender.zone));
      for (const { author, draft } of this.liveDrafts.values())
        if (author !== sender) sender.deliverBroadcast('stroke:start', draft);
      return { room: this.getRoom(sender.zone) };
    },
    'room:leave': (sender) => this.dropConnection(sender, 0),
    'stroke:start': (sender, draft) => {
      this.liveDrafts.set(draft.id, { author: sender, draft });
      this.broadcast(sender, 'stroke:start', () => draft);
    },
    'stroke:points': (sender, batch) => {
      const draft = this.liveDrafts.get(batch.id)?.draft;
      if (!draft) return createRefusal('stroke_not_found');
      const encoder = new PointEncoder();
      for (const points of [draft.points, batch.points]) encoder.appendBatch(points);
      draft.points = encoder.points;
      this.broadcast(sender, 'stroke:points', () => batch);
    },
    'stroke:cancel': (sender, reference) => {
      this.liveDrafts.delete(reference.id);
      this.broadcast(sender, 'stroke:cancel', () => reference);
      if (this.strokes.has(reference.id))
        return this.handlers['stroke:status'](sender, { ...reference, status: 'undone' });
    },
    'stroke:end': (sender, draft) => {
      if (draft.zone !== sender.zone) return createRefusal('wrong_zone');
      if (draft.seat && draft.seat !== this.seats[sender.zone]) return createRefusal('not_a_member');
      const { rev, order, seq, status, createdAt } = this.storeDraft(sender, draft, 'done');
      return { rev, order, seq, status, createdAt };
    },
    'stroke:status': (sender, change) => {
      const stroke = this.strokes.get(change.id);
      if (!stroke) return createRefusal('stroke_not_found');
      if (stroke.seat !== this.seats[sender.zone]) return createRefusal('not_stroke_author');
      if (stroke.status !== change.status) {
        Object.assign(stroke, { status: change.status, rev: ++this.rev });
        this.broadcast(sender, 'stroke:status', () => ({ ...change, rev: stroke.rev }));
      }
      return { rev: stroke.rev };
    },
  };

  connect(zone: Zone) {
    return new MemoryConnection(this, zone);
  }

  getRoom(zone: Zone): Room {
    const members = ZONES.map((memberZone) => ({ ...this.getPresence(memberZone), displayName: memberZone }));
    return {
      code: this.code,
      status: 'active',
      rev: this.rev,
      epoch: this.epoch,
      zone,
      seat: this.seats[zone],
      members,
    };
  }

  getStrokePage(zone: Zone, afterRev: number): StrokePage {
    const changed = [...this.strokes.values()]
      .filter(({ rev }) => rev > afterRev)
      .sort((first, second) => first.rev - second.rev);
    const strokes = changed.slice(0, PAGE_SIZE).map(({ id }) => this.getStroke(id, zone));
    const more = changed.length > PAGE_SIZE;
    return { strokes, rev: more ? strokes.at(-1)!.rev : this.rev, more, seat: this.seats[zone], epoch: this.epoch };
  }

  handleEvent(sender: MemoryConnection, name: DeviceEventName, payload: unknown) {
    const { data } = DEVICE_EVENT_SCHEMAS[name].safeParse(payload);
    if (!data) return createRefusal('invalid_payload');
    if ('code' in data && data.code !== this.code) return createRefusal('not_a_member');
    return { ok: true, ...this.handlers[name](sender, data as never) };
  }

  dropConnection(connection: MemoryConnection, graceMs = PRESENCE_TIMEOUT_MS) {
    for (const { author, draft } of this.liveDrafts.values()) {
      if (author === connection) this.storeDraft(connection, draft, 'drawing');
    }
    if (!this.watchers.delete(connection)) return;
    this.broadcast(connection, 'presence', () => ({ ...this.getPresence(connection.zone), graceMs }));
  }

  private storeDraft(sender: MemoryConnection, draft: Draft, status: 'drawing' | 'done') {
    this.liveDrafts.delete(draft.id);
    const known = this.strokes.get(draft.id);
    const nextStatus = known && known.status !== 'drawing' ? known.status : status;
    if (known?.status === nextStatus && known.points.length >= draft.points.length) return known;

    const order = this.strokes.size + 1;
    const metadata = known ?? { order, seq: order, createdAt: new Date().toISOString(), seat: this.seats[sender.zone] };
    const stroke = { ...metadata, ...strokeContentSchema.parse(draft), status: nextStatus, rev: ++this.rev };
    this.strokes.set(draft.id, stroke);
    this.broadcast(sender, 'stroke:end', (zone) => ({ ...this.getStroke(draft.id, zone), code: this.code }));
    return stroke;
  }

  private getStroke(strokeId: string, readerZone: Zone): Stroke {
    const { seat, ...stroke } = this.strokes.get(strokeId)!;
    return { ...stroke, mine: seat === this.seats[readerZone] };
  }

  private getPresence(zone: Zone) {
    const online = [...this.watchers].some((watcher) => watcher.zone === zone);
    return { zone, online, lastSeen: new Date().toISOString(), graceMs: 0 };
  }

  private broadcast(sender: MemoryConnection, name: BroadcastName, createPayload: (readerZone: Zone) => object) {
    for (const watcher of this.watchers)
      if (watcher !== sender) watcher.deliverBroadcast(name, createPayload(watcher.zone));
  }
}

function createRefusal(code: ErrorCode) {
  return { ok: false, code, message: ERROR_MESSAGES[code] };
}
