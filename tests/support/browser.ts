import { existsSync } from 'node:fs';
import path from 'node:path';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1360, height: 900 }, hasTouch: false };

function findChromium() {
  const candidates = process.env
    .PATH!.split(path.delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

export function chromiumLaunchOptions(extraArgs: string[] = []) {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', ...extraArgs],
  };
}
