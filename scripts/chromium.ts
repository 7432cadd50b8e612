import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {type Browser, chromium} from 'playwright-core';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

const findChromium = (): string => {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH names no file: ${CHROMIUM_PATH}`);
    }
    return CHROMIUM_PATH;
  }
  const found = COMMANDS.flatMap(command =>
    PATH.split(delimiter).map(folder => join(folder, command)),
  ).find(existsSync);
  if (!found) {
    throw new Error(
      'Neither Chromium nor Chrome is on PATH. Install one, or set CHROMIUM_PATH to its executable.',
    );
  }
  return found;
};

export const launchChromium = async (
  extraArgs: string[] = [],
): Promise<Browser> =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      ...extraArgs,
    ],
  });
