import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Environment } from '../../apps/server/src/config';

/** Runs `node ...nodeArguments` with an IPC channel, and resolves when it prints "Server listening". */
export function spawnServer(
  nodeArguments: string[],
  environment: Environment,
  onLogLine?: (line: string) => void,
): Promise<ChildProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { PATH: process.env.PATH, ...environment },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);

  return new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => {
      process.off('exit', killChild);
      reject(new Error(`The server exited with code ${exitCode} before listening`));
    });
    if (!child.stdout) throw new Error('child.stdout is not piped');
    createInterface(child.stdout).on('line', (line) => {
      onLogLine?.(line);
      if (line.includes('Server listening')) resolve(child);
    });
  });
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}
