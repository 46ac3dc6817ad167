import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createBufferedLogStream } from '@lotlamp/relay/logging.js';
import { startRelay } from './start-relay.js';

const THIS_FILE = fileURLToPath(import.meta.url);

/** Starts the script as a server in a process of its own, and resolves once it has sent its address. */
export async function forkServer(script, env) {
    const child = fork(script, {
        env,
        execArgv: [],
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    const exited = once(child, 'exit');

    child.stdout.resume();

    const [url] = await Promise.race([
        once(child, 'message'),
        exited.then(() => [null]),
    ]);

    if (!url) {
        throw new Error(`${script} ended before it listened`);
    }

    return {
        url,
        pid: child.pid,
        kill() {
            child.kill('SIGKILL');

            return exited;
        },
    };
}

export function forkRelay(environment) {
    return forkServer(THIS_FILE, environment);
}

if (process.argv[1] === THIS_FILE) {
    process.send(
        (
            await startRelay(process.env, {
                logStream: createBufferedLogStream(),
            })
        ).url,
    );
}
