import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

/** Runs one of the project's scripts or tools, offline, and returns what it printed. */
export function runNode(script: string, args: string[], cwd = '.'): string {
  return execFileSync(process.execPath, [resolve(script), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
