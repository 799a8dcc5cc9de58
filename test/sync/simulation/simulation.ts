import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { ZONE_RECTS, ZONES } from '@halfsies/shared';
import type { StrokeWriter } from '@halfsies/sync';
import { expect } from 'vitest';
import type { TestServer } from '../../support/server';
import type { TcpProxy } from '../../support/tcpProxy';
import { getLiveIds, getVisibleIds, MARKER } from '../support/drawing';
import { startRoom, type StartDevice } from '../support/serverTest';
import type { TestDevice } from '../support/testDevice';
import { drainDevices, verifyDevice } from './converge';
import type { Action, Step } from './steps';
import { ZoneModel } from './zoneModel';

const MAX_DEVICE_COUNT = 3;

/** Applies each step both to real clients and to the model, and compares the two. */
export class Simulation {
  private devices: TestDevice[] = [];
  private convergedDevices: TestDevice[] = [];
  private readonly writers = new Map<TestDevice, StrokeWriter>();
  private readonly models = { left: new ZoneModel(), right: new ZoneModel() };

  private readonly actions: Record<Action, (device: TestDevice, model: ZoneModel, step: Step) => unknown> = {
    drawStroke: (device, model, step) => {
      this.actions.extendStroke(device, model, step);
      this.finishStroke(device);
    },
    extendStroke: (device, model, { positions }) => {
      for (const [x, y] of positions) this.addPoint(device, model, ZONE_RECTS[device.room.zone].x + x, y);
    },
    finishStroke: (device) => this.finishStroke(device),
    cancelStroke: (device, model) => {
      model.endStroke(device, 'cancel');
      this.writers.get(device)?.cancel();
    },
    undo: (device, model) => {
      model.undo(device, getVisibleIds(device.session, device.room.zone));
      device.session.undo();
    },
    redo: (device, model) => {
      model.redo(device, [...getVisibleIds(device.session, device.room.zone), ...getLiveIds(device.session)]);
      device.session.redo();
    },
    cutLink: (device) => device.proxy.cut(),
    silenceLink: (device) => device.proxy.silence(),
    loseAcknowledgements: (device) => (device.connection.isDroppingInbound = true),
    restoreLink: (device) => device.goOnline(),
    switchNetwork: (device) => device.connection.reconnect(),
    resync: (device) => device.client.resync(),
    reopenRoom: (device, model) => {
      model.endStroke(device, 'finish');
      return device.openRoom();
    },
    killApp: async (device, model, { writeCount, delayMs, isOnlineAfterKill }) => {
      model.endStroke(device, 'kill');
      device.storage.remainingWriteCount = writeCount;
      await sleep(delayMs);
      await device.killApp();
      if (isOnlineAfterKill) device.proxy.restore();
      await device.launchApp();
    },
    addDevice: async ({ user, room }) => {
      if (this.devices.length < MAX_DEVICE_COUNT) this.devices.push(await this.startDevice(user, room));
    },
    cutDatabase: () => resetConnections(this.databaseProxy),
    restartServer: async (_device, _model, { delayMs }) => {
      const restart = this.server.restart();
      // The links break part-way through the server's drain, as they do in a crash.
      await sleep(delayMs);
      for (const { proxy } of this.devices) resetConnections(proxy);
      await restart;
    },
    converge: () => this.verifyConvergence(),
  };

  constructor(
    private readonly server: TestServer,
    private readonly databaseProxy: TcpProxy,
    private readonly startDevice: StartDevice,
  ) {}

  async runSteps(steps: Step[]) {
    this.devices = Object.values(await startRoom(this.server, this.startDevice));
    this.convergedDevices = [...this.devices];
    for (const [index, step] of steps.entries()) {
      const device = this.devices[step.deviceIndex % this.devices.length]!;
      await this.actions[step.action](device, this.models[device.room.zone], step);
      await (step.delayMs > 0 ? sleep(step.delayMs) : setImmediate());
      this.verifyScreens(`after step ${index} (${step.action})`);
    }
    await this.verifyConvergence();
    this.verifyScreens('at the end');
  }

  private addPoint(device: TestDevice, model: ZoneModel, x: number, y: number) {
    const points = model.getLiveStroke(device)?.points;
    if (points) {
      const time = points.at(-1)! + 16;
      points.push(x, y, time);
      this.writers.get(device)!.addPoint(x, y, time);
    } else {
      this.writers.set(device, device.session.beginStroke(MARKER, x, y)!);
      model.beginStroke(device, getLiveIds(device.session).at(-1)!, [x, y, 0]);
    }
  }

  private finishStroke(device: TestDevice) {
    this.models[device.room.zone].endStroke(device, 'finish');
    this.writers.get(device)?.finish();
  }

  private verifyScreens(label: string) {
    for (const { errors } of this.devices) expect(errors, `errors ${label}`).toEqual([]);
    for (const device of this.convergedDevices) {
      for (const zone of ZONES) {
        const expectedIds = this.models[zone].predictVisibleIds(device);
        if (expectedIds) expect(getVisibleIds(device.session, zone), `${zone} zone ${label}`).toEqual(expectedIds);
      }
    }
  }

  private async verifyConvergence() {
    for (const device of this.devices) this.finishStroke(device);
    const storedStrokes = await drainDevices(this.devices, this.server.runSql);
    for (const zone of ZONES) this.models[zone].verifyStoredStrokes(storedStrokes.filter((row) => row.zone === zone));
    for (const device of this.devices) await verifyDevice(device, storedStrokes);
    this.convergedDevices = [...this.devices];
  }
}

function resetConnections(proxy: TcpProxy) {
  proxy.cut();
  proxy.restore();
}
