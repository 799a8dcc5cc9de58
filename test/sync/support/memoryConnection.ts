import { EventEmitter } from 'node:events';
import type { Acknowledgement, BroadcastName, DeviceEventName, Zone } from '@halfsies/shared';
import type { ConnectionStatus, RealtimeConnection } from '@halfsies/sync';
import type { MemoryServer } from './memoryServer';

/** The realtime interface without a network: payloads are copied and delivered in a microtask. */
export class MemoryConnection implements RealtimeConnection {
  private status: ConnectionStatus = 'connected';
  private readonly emitter = new EventEmitter();

  constructor(
    private readonly server: MemoryServer,
    readonly zone: Zone,
  ) {}

  getStatus() {
    return this.status;
  }

  setStatus(status: ConnectionStatus) {
    if (status === this.status) return;
    this.status = status;
    if (status !== 'connected') this.server.dropConnection(this);
    this.emitter.emit('status', status);
  }

  onStatusChange: RealtimeConnection['onStatusChange'] = (listener) => this.subscribe('status', listener);

  onBroadcast: RealtimeConnection['onBroadcast'] = (name, listener) => this.subscribe(name, listener);

  onPacket: RealtimeConnection['onPacket'] = (listener) => this.subscribe('packet', listener);

  sendEvent(name: DeviceEventName, payload: object) {
    this.deliverEvent(name, payload).catch(() => {});
  }

  async sendRequest<Name extends DeviceEventName>(name: Name, payload: object) {
    const acknowledgement = await this.deliverEvent(name, payload);
    this.emitter.emit('packet');
    return acknowledgement as Acknowledgement<Name>;
  }

  deliverBroadcast(name: BroadcastName, payload: object) {
    const payloadCopy = structuredClone(payload);
    queueMicrotask(() => {
      if (this.status !== 'connected') return;
      this.emitter.emit('packet');
      this.emitter.emit(name, payloadCopy);
    });
  }

  reconnect() {
    this.setStatus('connecting');
    this.setStatus('connected');
  }

  close() {
    this.setStatus('disconnected');
  }

  private async deliverEvent(name: DeviceEventName, payload: object) {
    this.assertConnected();
    const payloadCopy = await Promise.resolve(structuredClone(payload));
    this.assertConnected();
    return this.server.handleEvent(this, name, payloadCopy);
  }

  private assertConnected() {
    if (this.status !== 'connected') throw new Error(`Connection status is ${this.status}`);
  }

  private subscribe(name: string, listener: Parameters<EventEmitter['on']>[1]) {
    this.emitter.on(name, listener);
    return () => void this.emitter.off(name, listener);
  }
}
