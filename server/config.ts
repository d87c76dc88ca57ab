import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { describeIssue } from '~/types/sync';

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must begin with postgres://')
    .optional(),
});

export interface Config {
  host: string;
  port: number;
  dataFolder: string;
  databaseUrl: string | undefined;
  replaceSetupKey: boolean;
  printPairingCodes: boolean;
}

export function readConfig(environment: NodeJS.ProcessEnv, args: string[]): Config {
  const { values } = parseArgs({
    args,
    options: {
      'new-setup-key': { type: 'boolean', default: false },
      'pairing-codes': { type: 'boolean', default: false },
    },
  });
  // An empty variable counts as not set: an empty HOST would listen on every interface.
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(describeIssue(error));
  return {
    host: data.HOST,
    port: data.PORT,
    // `npm run` moves to the project's root, and names the user's own folder in INIT_CWD.
    dataFolder: data.DATA_DIR ? resolve(environment.INIT_CWD ?? '.', data.DATA_DIR) : resolve('.data/server'),
    databaseUrl: data.DATABASE_URL,
    replaceSetupKey: values['new-setup-key'],
    printPairingCodes: values['pairing-codes'],
  };
}
