import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export const WEB_EXPORT_FOLDER = fileURLToPath(
    new URL('../dist', import.meta.url),
);

// Left to itself, Metro uses one of two cores.
export const ON_EVERY_CORE = ['--max-workers', String(availableParallelism())];

export function spawnExpo(
    args,
    { project = 'dev', env, stdio = 'inherit' } = {},
) {
    return spawn(process.execPath, [EXPO_CLI, ...args], {
        cwd: new URL(`../../${project}`, import.meta.url),
        env: {
            ...process.env,
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_UNSTABLE_HEADLESS: '1',
            ...env,
        },
        stdio,
    });
}

/** Resolves to what the command printed, or rejects with it. */
export async function runExpo(args, options) {
    const child = spawnExpo(args, {
        ...options,
        stdio: ['ignore', 'pipe', 'pipe'],
    });
    const [stdout, stderr, [status]] = await Promise.all([
        child.stdout.toArray(),
        child.stderr.toArray(),
        once(child, 'close'),
    ]);

    if (status !== 0) {
        throw new Error(
            `expo ${args.join(' ')} failed:\n${Buffer.concat([...stdout, ...stderr])}`,
        );
    }

    return Buffer.concat(stdout).toString();
}

export function exportWebApp() {
    return runExpo(['export', '--platform', 'web', ...ON_EVERY_CORE]);
}
