import { execFile, spawn, type SpawnOptions } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, afterEach, vi } from 'vitest';

/** Runs a program to its end. A failure rejects with `code`, `stdout` and `stderr`. */
export const run = (file: string, args: string[], options = {}) =>
  promisify(execFile)(file, args, { maxBuffer: 2 ** 26, encoding: 'utf8', ...options });

/** Retries until `check` stops throwing. The limit is for a hang, and says nothing of speed. */
export const eventually = <Result>(check: () => Result | Promise<Result>, timeout = 180_000) =>
  vi.waitFor(check, { timeout, interval: 100 });

const releases: (() => unknown)[] = [];

/** Runs once the file's tests are over, the latest first. */
export const atTheEnd = (release: () => unknown) => void releases.unshift(release);

afterAll(async () => {
  const failures = [];
  for (const release of releases) await Promise.resolve(release()).catch((error) => failures.push(error));
  if (failures.length > 0) throw new AggregateError(failures, 'Something was not cleaned up');
});

const runningOutputs = new Set<() => string>();

// A refusal's cause is in the log of the program that refused.
afterEach(({ task }) => {
  if (task.result?.state === 'fail')
    for (const output of runningOutputs) console.error(output().slice(-3000));
});

export function temporaryFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'jaw-shop-operations-'));
  atTheEnd(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A program that keeps running until it is stopped, or the file's tests end. */
export function startProgram(file: string, args: string[], options: SpawnOptions) {
  const child = spawn(file, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  let hasEnded = false;
  for (const stream of [child.stdout!, child.stderr!])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  child.on('error', (error) => (output += error.message));
  const readOutput = () => output;
  runningOutputs.add(readOutput);
  const ended = new Promise<number | null>((resolve) => child.on('close', resolve)).finally(() => {
    hasEnded = true;
    runningOutputs.delete(readOutput);
  });

  /** Gives the exit code. A `detached` program is signalled with its children, as by a terminal. */
  function stop(signal: NodeJS.Signals) {
    if (child.pid && child.exitCode === null && child.signalCode === null)
      process.kill(options.detached ? -child.pid : child.pid, signal);
    return ended;
  }
  atTheEnd(() => stop('SIGKILL'));

  return {
    stop,
    output: readOutput,
    /** Waits for `check` to pass, and fails with the program's output if it ends first. */
    async until<Result>(check: () => Result | Promise<Result>): Promise<Result> {
      const result = await eventually(() => (hasEnded ? undefined : check()));
      if (hasEnded) throw new Error(`${file} ended:\n${output}`);
      return result!;
    },
  };
}

/** Starts a `jaw-shop` command that serves, and waits for the address that it prints. */
export async function startServer(file: string, args: string[], options: SpawnOptions) {
  const program = startProgram(file, args, options);
  const url = await program.until(
    () => /(?:Listening on|shop is at) (http:\S+)\n/.exec(program.output())![1]!,
  );
  return { ...program, url };
}
