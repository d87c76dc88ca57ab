// The program that `spawnHost` runs.
import { startHost } from '~/desktop/host/server';
import { loopbackOnly } from './network';

const { dataFolder, hosts } = JSON.parse(process.argv[2] ?? '');
process.on('disconnect', () => process.exit());
void startHost({ projectFolder: process.cwd(), dataFolder, network: loopbackOnly(hosts) }).then(
  ({ appUrl, sampleUrl }) => process.send?.({ appUrl, sampleUrl }),
);
