import { once } from 'node:events';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from 'vitest';
import { demoRoutes } from '@/api/contract/shop';
import { packagePath } from '@/api/server/platform/package-path';
import { apiClient } from '@/tests/support/api-client';
import { newEmail } from '@/tests/support/shop';
import { doCoreJob } from './support/core-job';
import { signInByMail } from './support/installation';
import { atTheEnd, run, startServer, temporaryFolder } from './support/programs';

// ONNX Runtime's install script takes this for its proxy, so a download of GPU parts ends here and fails the install.
const deadEnd = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
await once(deadEnd, 'listening');
atTheEnd(() => deadEnd.close());

/** A user's shell: nothing of this test run, and none of this project's programs on PATH. */
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(npm_(?!config_.*(registry|cache|proxy|ca))|ONNX|VITEST|NODE_(ENV|PATH)$|DATABASE_URL$)/.test(
          name,
        ),
    ),
  ),
  PATH: process.env
    .PATH!.split(path.delimiter)
    .filter((folder) => !folder.includes('node_modules'))
    .join(path.delimiter),
  GLOBAL_AGENT_HTTP_PROXY: `http://127.0.0.1:${(deadEnd.address() as AddressInfo).port}`,
};

async function pack(): Promise<string> {
  const folder = temporaryFolder();
  await run('npm', ['pack', '--pack-destination', folder], { cwd: packagePath(), env });
  return path.join(folder, readdirSync(folder)[0]!);
}

/** A repository with the source as it is now, committed or not. */
async function commit(): Promise<string> {
  const repository = temporaryFolder();
  const identity = ['-c', 'user.name=Test', '-c', 'user.email=test@shop.example'];
  const git = (...args: string[]) =>
    run('git', [...identity, '--git-dir', repository, '--work-tree', '.', ...args], { cwd: packagePath() });
  await run('git', ['init', '--bare', repository]);
  await git('add', '--all');
  await git('commit', '--no-verify', '--no-gpg-sign', '--message', 'The source');
  return `git+${pathToFileURL(repository).href}`;
}

/** Fetches a page, the viewer and every file that they lead to, and gives the addresses. */
async function readWebsite(url: string): Promise<string[]> {
  const addresses = new Set(['/index.html', '/viewer.html', '/vendor/pdf.worker.mjs']);
  for (const address of addresses) {
    const response = await fetch(url + address);
    expect(response.status, address).toBe(200);
    for (const [, named] of (await response.text()).matchAll(/"(\/(?:_expo|assets)\/[^"]+\.\w+)"/g))
      addresses.add(named!);
  }
  return [...addresses];
}

// As docs/operating.md advises, since an older npm ignores `allowScripts` while it builds from git.
const isOldNpm = (await run('npm', ['--version'])).stdout.localeCompare('11.19', 'en', { numeric: true }) < 0;

test.for([
  ['a git URL', commit, isOldNpm ? { ONNXRUNTIME_NODE_INSTALL: 'skip' } : {}],
  ['the packed file', pack, {}],
] as const)('a plain npm install of %s gives a demo that does the core job', async ([, source, advised]) => {
  const cwd = temporaryFolder();
  writeFileSync(path.join(cwd, 'package.json'), '{}');
  await run('npm', ['install', '--prefer-offline', await source()], { cwd, env: { ...env, ...advised } });
  expect(existsSync(path.join(cwd, 'node_modules/react-native'))).toBe(false);

  const { stdout: help } = await run('npx', ['--no', '--', 'jaw-shop', '--help'], { cwd, env });
  expect(help).toMatch(/^Usage: jaw-shop[^]+demo[^]+serve/);

  const demo = await startServer('npx', ['--no', 'jaw-shop', 'demo'], {
    cwd,
    detached: true,
    env: { ...env, PORT: '0' },
  });
  const files = await readWebsite(demo.url);
  expect(files.filter((address) => /\.(ttf|woff2)$/.test(address))).not.toEqual([]);

  const to = newEmail();
  const lastLetter = async () =>
    (await apiClient(demo.url).call(demoRoutes.listMail, { query: { to } })).items[0]!.text;
  await doCoreJob(await signInByMail(demo.url, to, lastLetter));
  await demo.stop('SIGINT');
});
