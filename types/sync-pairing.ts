import { z } from 'zod';
import { idSchema, timeSchema } from './sync';

/** Crockford's base 32, which leaves out the letters that are misread as digits. */
export const SECRET_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SETUP_KEY_LENGTH = 20;
export const CODE_LENGTH = 8;
export const CODE_MINUTES = 10;
const MAX_NAME_LENGTH = 60;
/** Anyone may send these, so nothing longer is worked on. */
const MAX_TYPED_LENGTH = 1000;

/** A key or code as people type it: in any case and width, with or without dashes, spaces and quotes. */
export function cleanSecret(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

function secretSchema(name: string, length: number): z.ZodType<string, string> {
  const rule = `A ${name} has ${length} letters and digits.`;
  return z.string().max(MAX_TYPED_LENGTH, rule).transform(cleanSecret).pipe(z.string().length(length, rule));
}

export const setupKeySchema = secretSchema('set-up key', SETUP_KEY_LENGTH);
export const codeSchema = secretSchema('pairing code', CODE_LENGTH);

const deviceNameSchema = z
  .string()
  .max(MAX_TYPED_LENGTH)
  .default('')
  .transform((name) => [...name.replace(/\p{Cc}/gu, '').trim()].slice(0, MAX_NAME_LENGTH).join('') || 'Unnamed device');

export const newLibrarySchema = z.object({
  setupKey: setupKeySchema,
  deviceName: deviceNameSchema,
  /** The user knows that the server has a library, and wants another. */
  separate: z.boolean().default(false),
});
export const newDeviceSchema = z.object({ code: codeSchema, deviceName: deviceNameSchema });

export const grantSchema = z.object({ deviceId: idSchema, token: z.jwt() });
export type Grant = z.infer<typeof grantSchema>;

export const codeReplySchema = z.object({ code: z.string().max(2 * CODE_LENGTH) });

const pairedDeviceSchema = z.object({ id: idSchema, name: deviceNameSchema, pairedAt: timeSchema });
export type PairedDevice = z.infer<typeof pairedDeviceSchema>;
export const devicesReplySchema = z.object({ devices: z.array(pairedDeviceSchema) });
