import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { createMiddleware } from 'hono/factory';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import {
  APP_TOO_OLD,
  idSchema,
  pieceSchema,
  PROTOCOL,
  PROTOCOL_HEADER,
  pullSchema,
  pushSchema,
  recordSchema,
  SERVER_TOO_OLD,
} from '~/types/sync';
import { newDeviceSchema, newLibrarySchema } from '~/types/sync-pairing';
import { bodyOf } from './body';
import type { Database } from './database';
import { checked, checkedJson, logFailure, refusal } from './failures';
import { senderOf } from './guesses';
import { createLibrary, joinLibrary, listDevices, newPairingCode, removeDevice } from './pairing';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import type { DeviceRow } from './schema';
import { authenticate, grantFor } from './tokens';
import { receivePiece, takeUpload } from './uploads';

export function createApp(db: Database, tokenSecret: string): Hono {
  const app = new Hono();
  const paired = createMiddleware<{ Variables: { device: DeviceRow } }>(async (c, next) => {
    c.set('device', await authenticate(db, tokenSecret, c.req.header('authorization')));
    await next();
  });

  app.use((c, next) => {
    // No proxy may keep a library's records.
    c.header('cache-control', 'no-store');
    c.header(PROTOCOL_HEADER, String(PROTOCOL));
    return next();
  });

  app.get('/health', async (c) => {
    await db.execute(sql`SELECT 1`);
    return c.json({ status: 'ok' });
  });

  app.use((c, next) => {
    const protocol = Number(c.req.header(PROTOCOL_HEADER));
    if (protocol !== PROTOCOL) throw refusal(426, protocol > PROTOCOL ? SERVER_TOO_OLD : APP_TOO_OLD);
    return next();
  });

  app.post('/libraries', async (c) => {
    const { deviceName, ...request } = await bodyOf(c.req.raw, newLibrarySchema);
    const sender = senderOf(c.req.header('x-forwarded-for'));
    return c.json(await grantFor(await createLibrary(db, request, { deviceName, sender }), tokenSecret), 201);
  });
  app.post('/devices', async (c) => {
    const { code, deviceName } = await bodyOf(c.req.raw, newDeviceSchema);
    const sender = senderOf(c.req.header('x-forwarded-for'));
    return c.json(await grantFor(await joinLibrary(db, code, { deviceName, sender }), tokenSecret), 201);
  });
  app.get('/devices', paired, async (c) => c.json({ devices: await listDevices(db, c.var.device.libraryId) }));
  app.delete('/devices/:id', paired, async (c) => {
    await removeDevice(db, c.var.device.libraryId, checked(idSchema, c.req.param('id')));
    return c.json({});
  });
  app.post('/codes', paired, async (c) => {
    const { libraryId, id } = c.var.device;
    return c.json({ code: await newPairingCode(db, libraryId, id) }, 201);
  });
  app.post('/token', paired, async (c) => c.json(await grantFor(c.var.device.id, tokenSecret)));

  app.get('/sync', paired, compress(), async (c) => {
    // The `+` of a time zone reads as a space unless it was escaped.
    const { since } = checked(pullSchema, { since: c.req.query('since')?.replace(' ', '+') || undefined });
    return c.body(await pullChanges(db, c.var.device, since), 200, { 'content-type': 'application/json' });
  });
  app.post('/sync', paired, async (c) => {
    const { device } = c.var;
    const { since, records = [], upload } = await bodyOf(c.req.raw, pushSchema);
    if (upload) records.push(checkedJson(recordSchema, await takeUpload(db, device.id, upload)));
    return c.json(await pushChanges(db, device, records, since));
  });
  app.post('/sync/pieces', paired, async (c) =>
    c.json({ received: await receivePiece(db, c.var.device.id, await bodyOf(c.req.raw, pieceSchema)) }),
  );

  app.notFound((c) => c.json({ error: 'The sync server has nothing at this address.' }, 404));
  app.onError((error, c) => {
    if (error instanceof HTTPException) return c.json({ error: error.message }, error.status);
    logFailure(`${c.req.method} ${routePath(c)}`, error);
    return c.json({ error: 'The sync server had a fault of its own.' }, 500);
  });
  return app;
}
