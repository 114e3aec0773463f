import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const packageFile = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

interface Launch {
  /** Relative to the server package. */
  script?: string;
  /** A command that sets limits and then becomes the server. */
  wrapper?: string[];
}

/** Runs the server in its own process, on a free port, with only the given settings. */
export function spawnServer(env: object, { script = 'src/main.ts', wrapper = [] }: Launch = {}) {
  const [command, ...args] = [...wrapper, process.execPath, '--import', 'tsx', packageFile(script)];
  const child = spawn(command!, args, {
    cwd: packageFile(''),
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const exited = once(child, 'close').then(([code]) => code as number | null);

  const printed = (pattern: RegExp) =>
    new Promise<RegExpExecArray>((resolve, reject) => {
      const check = () => {
        const match = pattern.exec(output.stdout);
        if (!match) return void child.stdout.once('data', check);
        resolve(match);
      };
      check();
      void exited.then(() => reject(new Error(`The server exited: ${output.stderr}`)));
    });

  return {
    pid: child.pid!,
    output,
    exited,
    printed,
    url: async () => (await printed(/ is at (\S+)\n/))[1]!,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
