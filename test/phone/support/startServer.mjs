import { tsImport } from 'tsx/esm/api';

export default async function startServer() {
  const { startServerProcess } = await tsImport('../../support/server.ts', import.meta.url);
  globalThis.server = await startServerProcess();
  process.env.TEST_SERVER_URL = globalThis.server.url;
}
