import { ERROR_MESSAGES, type Room, type StrokeStyle } from '@halfsies/shared';
import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { RoomCopyLease } from '../copy/roomCopyCache';
import { createStrokeWriter, type LocalStrokeWriter } from '../live/localStrokeWriter';
import { RemoteStrokes } from '../live/remoteStrokes';
import type { Outbox } from '../outbox/outbox';
import type { OutboxSender } from '../outbox/outboxSender';
import { Picture } from '../picture/picture';
import type { DeviceStorage } from '../storage/deviceStorage';
import type { LiveStroke, RoomSession, RoomSessionState, StrokeWriter, SyncClientOptions } from '../types';
import { RoomWatcher } from './roomWatcher';
import { UndoHistory } from './undoHistory';

type Options = Omit<SyncClientOptions, 'storage'> & {
  storage: DeviceStorage;
  outbox: Outbox;
  outboxLoaded: Promise<unknown>;
  sender: OutboxSender;
};

export interface OpenRoomSession extends RoomSession {
  isClosed(): boolean;
  /** Repeats `room:join`, and resolves when the request is answered or fails. */
  rejoinRoom(): Promise<void>;
}

/** Connects the parts of an open room, and derives the session's state from them. */
export function createRoomSession({ copy, loaded, release }: RoomCopyLease, options: Options): OpenRoomSession {
  const { outbox, sender } = options;
  const liveEvents = createNanoEvents<{ change: () => void }>();
  const subscriptions: (() => void)[] = [];
  const localStrokeIds = new Set<string>();
  let liveStrokes: readonly LiveStroke[] = [];
  let writer: LocalStrokeWriter | null = null;
  let isHydrated = false;
  let isClosed = false;

  const remoteStrokes = new RemoteStrokes({
    isLocal: (strokeId) => localStrokeIds.has(strokeId) || outbox.getStrokeEntries(strokeId).length > 0,
    onStrokeChange: (strokeId) => publishChanges([strokeId]),
    onPointsChange: () => liveEvents.emit('change'),
    onStall: () => void watcher.joinRoom(),
  });
  const picture = new Picture(copy, outbox, (strokeId) => liveStrokes.some(({ content }) => content.id === strokeId));
  const history = new UndoHistory(copy.code, picture, outbox, options.storage);
  const watcher: RoomWatcher = new RoomWatcher({
    ...options,
    copy,
    remoteStrokes,
    onJoin: () => writer?.restartStream(),
    onChange: () => publishChanges([]),
  });
  const state = createStore(deriveState);
  void hydrateSession();

  async function hydrateSession(): Promise<void> {
    await Promise.all([loaded, options.outboxLoaded, history.loadRedoStack()]);
    if (isClosed) return;
    isHydrated = true;
    picture.addInitialStrokes();
    subscriptions.push(
      copy.events.on('change', publishChanges),
      outbox.events.on('change', ({ code, id }) => {
        if (code === copy.code) publishChanges([id]);
      }),
    );
    watcher.start();
    publishChanges([]);
  }

  /** Updates the live strokes and the picture before notifying anyone, so a stroke is always in exactly one of them. */
  function publishChanges(strokeIds: readonly string[]): void {
    const previousLiveStrokes = liveStrokes;
    const localStroke = writer?.getLiveStroke();
    remoteStrokes.removeSupersededStrokes(copy.strokes);
    liveStrokes = [...remoteStrokes.getStrokes(), ...(localStroke ? [localStroke] : [])];
    for (const strokeId of strokeIds) picture.updateStroke(strokeId);

    const nextState = deriveState();
    if (!shallow(state.getState(), nextState)) state.setState(nextState);
    if (previousLiveStrokes.length > 0 || liveStrokes.length > 0) liveEvents.emit('change');
  }

  function deriveState(): RoomSessionState {
    const room = isHydrated ? copy.room : null;
    const editableRoom = getEditableRoom();
    const partnerStroke = liveStrokes.findLast(({ content, isStalled }) => content.zone !== room?.zone && !isStalled);
    return {
      room,
      error: watcher.error,
      isHydrated,
      loadStatus: isHydrated ? watcher.getLoadStatus() : 'loading',
      catchUpProgress: watcher.catchUp.getProgress(),
      strokes: picture.getStrokes(),
      hasUnsentChanges: outbox.hasRoomEntries(copy.code),
      canUndo: editableRoom !== null && history.canUndo(editableRoom),
      canRedo: editableRoom !== null && history.canRedo(),
      isPresenceKnown: watcher.presence.isKnown,
      isPartnerOnline: watcher.presence.isOnline,
      partnerBrush: watcher.isJoined && partnerStroke ? partnerStroke.content.brush : null,
    };
  }

  function getEditableRoom(): Room | null {
    return isHydrated && !isClosed && !watcher.error && copy.room?.status !== 'closed' ? copy.room : null;
  }

  function beginStroke(style: StrokeStyle, x: number, y: number): StrokeWriter | null {
    writer?.finish();
    const room = getEditableRoom();
    if (!room || Number.isNaN(x) || Number.isNaN(y)) return null;
    if (picture.isZoneFull(room.zone)) {
      options.onError({ code: 'zone_full', message: ERROR_MESSAGES.zone_full });
      return null;
    }
    writer = createStrokeWriter(room, style, {
      ...options,
      canStream: () => watcher.isJoined && sender.canStream(),
      onStreamStart: (strokeId) => sender.recordStrokeStart(strokeId),
      onStrokeChange(strokeId) {
        localStrokeIds.add(strokeId);
        publishChanges([strokeId]);
      },
      onPointsChange: () => liveEvents.emit('change'),
      onFinish: () => history.clearRedoStack(),
    });
    writer.addPoint(x, y, 0);
    return writer;
  }

  return {
    code: copy.code,
    state,
    getLiveStrokes: () => liveStrokes,
    onLiveStrokesChange: (listener) => liveEvents.on('change', listener),
    beginStroke,
    undo() {
      const room = getEditableRoom();
      if (room) history.undo(room);
    },
    redo() {
      const room = getEditableRoom();
      if (room) history.redo(room);
    },
    close() {
      if (isClosed) return;
      writer?.finish();
      isClosed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      remoteStrokes.dispose();
      watcher.stop();
      void release();
    },
    isClosed: () => isClosed,
    rejoinRoom: () => watcher.joinRoom(),
  };
}
