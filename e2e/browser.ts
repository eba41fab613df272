import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name))
      )
      .find(candidate => existsSync(candidate));
  if (!executablePath)
    throw new Error(
      'Chromium is not on PATH; set CHROMIUM_PATH to its executable'
    );
  return executablePath;
}

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
};
