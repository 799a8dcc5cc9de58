import { Counter, Gauge, Histogram, Registry } from 'prom-client';

export type Metrics = ReturnType<typeof createMetrics>;

export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    httpDuration: new Histogram({
      name: 'halfsies_http_request_duration_seconds',
      help: 'Duration of HTTP requests.',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    connectedSockets: new Gauge({ name: 'halfsies_connected_sockets', help: 'Authenticated sockets.', registers }),
    abortedSockets: new Counter({
      name: 'halfsies_aborted_sockets_total',
      help: 'Sockets that the server closed.',
      labelNames: ['reason'],
      registers,
    }),
    storedChanges: new Counter({
      name: 'halfsies_stroke_changes_total',
      help: 'Committed changes to strokes.',
      registers,
    }),
    commitDuration: new Histogram({
      name: 'halfsies_stroke_commit_duration_seconds',
      help: 'Duration of successful stroke transactions.',
      registers,
    }),
  };
}
