// Runs `expo prebuild` in a temporary directory and checks both generated projects.
import { cpSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { command } from '../command';
import { runExpoCli } from '../expoCli';
import { inScratchFolder } from '../scratch';
import { checkAndroidProject } from './android';
import { checkIosProject } from './ios';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'locales', 'plugins'];

void command(() =>
  inScratchFolder(async (projectDirectory) => {
    for (const path of PREBUILD_INPUTS)
      cpSync(path, join(projectDirectory, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
    runExpoCli(['prebuild', projectDirectory, '--no-install']);

    await checkAndroidProject(join(projectDirectory, 'android'));
    checkIosProject(join(projectDirectory, 'ios'));
    console.log('Android and iOS projects have the expected permissions, entitlements and sounds.');
  }),
);
