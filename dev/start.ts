// ─── Command: npm run dev ────────────────────────────────────────────────────

import { parseArgs } from 'node:util';

import { fromRoot } from '#scripts/paths';
import { bundleServer } from '#scripts/serverBundle';
import { EMULATOR_ENVIRONMENT } from './addresses';
import { startEmulators } from './stack/emulators';
import { bundleFirstPage, startExpo } from './stack/expoServer';
import { findLanAddress, openToLan } from './stack/lan';
import { FOR_EVER, runWithStack } from './stack/stack';
import { standIns } from './stack/standIns';
import { warmUpFunctions } from './stack/warmUp';

const { values: flags, positionals } = parseArgs({
  options: { lan: { type: 'boolean' } },
  allowPositionals: true,
});

const options = {
  dataFolder: fromRoot('dev/.data'),
  lanAddress: flags.lan ? findLanAddress(positionals[0]) : undefined,
  report: console.log,
};

void runWithStack(options, async ({ context, start }) => {
  console.log('Starting the emulators, the stand-ins and Expo…');
  await bundleServer();
  await start(startEmulators, startExpo, ...standIns());
  await start(openToLan);

  // The Admin SDK reads its environment as it loads, so its users are imported after this.
  Object.assign(process.env, context.settings, EMULATOR_ENVIRONMENT);
  const { seedOnce, welcomeText } = await import('./seed/seed');
  console.log('Bundling the app, which takes a minute or two the first time…');
  await Promise.all([bundleFirstPage(), seedOnce(), warmUpFunctions()]);
  await start((await import('./stack/scheduler')).startScheduler);

  console.log(welcomeText(context));
  return FOR_EVER;
});
