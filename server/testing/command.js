import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

export const BIN = fileURLToPath(
  new URL('../bin/equestrian.js', import.meta.url),
);

// None of the developer's own settings reach the command.
const only = env => ({
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  PORT: '0',
  HOST: '127.0.0.1',
  ...env,
});

/** Runs `equestrian` to its end. */
export const runCommand = (args, env) =>
  new Promise(resolve => {
    execFile(
      process.execPath,
      [BIN, ...args],
      {env: only(env)},
      (error, stdout, stderr) =>
        resolve({code: error ? error.code : 0, stdout, stderr}),
    );
  });

/** Starts `equestrian local` or `serve` as its own process, and waits for its address. */
export function startCommand(args, env, bin = BIN) {
  const child = spawn(process.execPath, [bin, ...args], {env: only(env)});
  const exited = once(child, 'close').then(([code]) => code);
  let output = '';
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exited;
  };
  return new Promise((resolve, reject) => {
    let url;
    const onOutput = chunk => {
      // The end is enough, and a benchmark's request log would fill memory.
      output = (output + chunk).slice(-50_000);
      url ??=
        /ready\b.*?(http:\/\/[\w.]+:\d+)|(http:\/\/[\w.]+:\d+)","msg":"ready"/i
          .exec(output)
          ?.slice(1)
          .find(Boolean);
      if (url) {
        resolve({url, pid: child.pid, output: () => output, stop});
      }
    };
    child.stdout.on('data', onOutput);
    child.stderr.on('data', onOutput);
    exited.then(code =>
      reject(new Error(`equestrian exited with ${code}:\n${output}`)),
    );
  });
}
