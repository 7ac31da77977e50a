import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createClient } from './client.js';
import { DISPATCH_KEY } from './testServer.js';

export const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

/** Starts a program with no settings but a time zone and `env`. `ended` resolves to `{code, stdout, stderr}`. */
export function launch(args, env, command = [process.execPath, CLI]) {
  const child = spawn(command[0], [...command.slice(1), ...args], {
    env: { PATH: process.env.PATH, TIME_ZONE: 'UTC', ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) child[name].on('data', (chunk) => (output[name] += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, output, ended };
}

/** Starts a program that serves, and waits until it prints its address. `stop(signal)` resolves like `ended`. */
export async function launchServer(args, env, command) {
  const program = launch(args, { PORT: '0', DISPATCH_KEY, ...env }, command);
  const url = await new Promise((resolve, reject) => {
    program.child.stdout.on('data', () => {
      const address = /at (http:\S+)\n/.exec(program.output.stdout)?.[1];
      if (address) resolve(address);
    });
    program.ended.then(({ stderr }) => reject(new Error(`The server stopped: ${stderr}`)));
  });
  function stop(signal = 'SIGTERM') {
    program.child.kill(signal);
    return program.ended;
  }
  return { ...program, ...createClient(url, DISPATCH_KEY), url, stop };
}

export const environmentFor = ({ databaseUrl, dataDir }) => ({
  DATABASE_URL: databaseUrl,
  DATA_DIR: dataDir,
});

/** The real program, serving until test `t` ends. */
export async function programFor(t, env, args = ['serve']) {
  const server = await launchServer(args, env);
  t.after(() => server.stop('SIGKILL'));
  return server;
}
