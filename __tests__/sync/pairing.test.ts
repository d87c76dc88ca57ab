import { sign } from 'hono/jwt';
import { jwtDecode } from 'jwt-decode';
import { Conflict, NotPaired } from '~/lib/sync/call';
import { listDevices, unpair, unpairOther } from '~/lib/sync/pairing';
import { readPairing, replacePairing } from '~/lib/sync/state';
import { atTime, openPhone, pairedPhones, syncInTurn } from './support/phone';
import { startService } from './support/service';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

let service;
let clockAhead = 0;
let testsRun = 0;
const letPass = (milliseconds) => service.setClock((clockAhead += milliseconds));
const join = (code, from?) =>
  service.ask('POST', 'devices', { body: { code }, headers: from && { 'x-forwarded-for': from } });
const pullStatus = async (token) => (await service.ask('GET', 'sync', { token })).status;
const routesAsked = (phone) => phone.requests.splice(0).map(({ url }) => new URL(url).pathname);

beforeAll(async () => (service = await startService()));
// Wrong guesses are counted by the minute.
beforeEach(() => service.setClock((clockAhead = 2 * MINUTE * ++testsRun)));

describe('the set-up key and codes', () => {
  test('only the set-up key creates a library', async () => {
    await expect(openPhone(service).pair({ setupKey: 'A'.repeat(20) })).rejects.toThrow('not this server’s set-up key');
    expect((await service.ask('POST', 'libraries', { body: {} })).status).toBe(400);
    expect(await pullStatus((await service.newLibrary()).token)).toBe(200);
  });

  test('it makes a second library only if that is asked for', async () => {
    await service.newLibrary();
    await expect(openPhone(service).pair({ setupKey: service.setupKey })).rejects.toThrow(Conflict);
  });

  test('a key works as people type it', async () => {
    const setupKey = ` “${service.setupKey.toLowerCase().replaceAll('-', ' – ').replaceAll('0', 'o')}”\n`;
    expect((await service.ask('POST', 'libraries', { body: { setupKey, separate: true } })).status).toBe(201);
  });

  test('a code admits one device, even if several try at once', async () => {
    const code = await service.newCode(await service.newLibrary());
    const replies = await Promise.all([join(code), join(code), join(code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 403, 403]);
  });

  test('a code lasts ten minutes', async () => {
    const [early, late] = [
      await service.newCode(await service.newLibrary()),
      await service.newCode(await service.newLibrary()),
    ];
    await letPass(9 * MINUTE);
    expect((await join(early)).status).toBe(201);
    await letPass(MINUTE);
    expect((await join(late)).status).toBe(403);
  });

  test('a code ends when it is replaced, or when its maker is unpaired', async () => {
    const { token, deviceId } = await service.newLibrary();
    const [replaced, last] = [await service.newCode({ token }), await service.newCode({ token })];
    expect((await join(replaced)).status).toBe(403);
    await service.ask('DELETE', `devices/${deviceId}`, { token });
    expect((await join(last)).status).toBe(403);
  });

  test('ten wrong guesses stop their sender’s pairing for a minute, and no syncing', async () => {
    const member = await service.newLibrary();
    const code = await service.newCode(member);
    const replies = await Promise.all(Array.from({ length: 14 }, () => join('ZZZZ-ZZZZ')));
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(403), ...Array(4).fill(429)]);
    await expect(openPhone(service).pair({ code })).rejects.toThrow('Wait a minute');
    expect(await pullStatus(member.token)).toBe(200);
    await letPass(MINUTE);
    expect((await join(code)).status).toBe(201);
  });

  test.each([
    ['claims other addresses', (index) => `198.51.100.${index}, 203.0.113.9`],
    ['uses its whole IPv6 network', (index) => `2001:db8:1:2::${index}`],
  ])('a stranger who %s is stopped, and does not stop the owner', async (_, addressFor) => {
    const code = await service.newCode(await service.newLibrary());
    for (let index = 0; index < 10; index++) await join('ZZZZ-ZZZZ', addressFor(index));
    expect((await join(code, addressFor(10))).status).toBe(429);
    expect((await join(code, '2001:db8:1:3::1')).status).toBe(201);
  });
});

describe('tokens', () => {
  test.each([
    'GET sync',
    'POST sync',
    'POST sync/pieces',
    'POST token',
    'POST codes',
    'GET devices',
    'DELETE devices/1',
  ])('%s needs one', async (route) => expect((await service.ask(...route.split(' '))).status).toBe(401));

  test('one that the server did not sign, or that has lapsed, is refused', async () => {
    const { token } = await service.newLibrary();
    expect(await pullStatus(await sign(jwtDecode(token), 'another secret'))).toBe(401);
    expect(await pullStatus('not-a-token')).toBe(401);
    await letPass(366 * DAY);
    expect(await pullStatus(token)).toBe(401);
  });

  test('a device renews its token before it lapses, and only when it has aged', async () => {
    const [phone] = await pairedPhones(service, 1);
    routesAsked(phone);
    await phone.sync();
    expect(routesAsked(phone)).toEqual(['/sync']);

    for (const days of [300, 360]) {
      await letPass(days * DAY);
      await atTime(Date.now() + clockAhead, () => syncInTurn(phone, phone));
      expect(routesAsked(phone)).toEqual(['/token', '/sync', '/sync']);
    }
  });

  test('a device whose clock is years behind still renews it', async () => {
    const [phone] = await pairedPhones(service, 1);
    for (const days of [300, 360]) {
      await letPass(days * DAY);
      await expect(atTime('2001-01-01', phone.sync)).resolves.toBeUndefined();
    }
  });

  test('a token that outlived its pairing, or the other way round, is not used', async () => {
    const [reinstalled, restored] = await pairedPhones(service);
    const other = await readPairing(restored.device);
    await restored.secrets.removeItem('sync-token');
    await replacePairing(reinstalled.device, null);
    [reinstalled, restored].forEach(routesAsked);

    await expect(restored.sync()).rejects.toThrow(NotPaired);
    await expect(reinstalled.sync()).rejects.toThrow(NotPaired);
    await replacePairing(reinstalled.device, other);
    await expect(reinstalled.sync()).rejects.toThrow(NotPaired);
    expect([reinstalled, restored].flatMap(routesAsked)).toEqual([]);
  });
});

describe('unpairing', () => {
  test('a lost device is shut out from another, keeps its items, and can pair again', async () => {
    const [kept, lost] = await pairedPhones(service);
    await lost.save({ title: 'Before' });
    await lost.sync();
    const devices = await listDevices(kept.device, kept.secrets);
    expect(devices.map(({ name }) => name)).toEqual(['Test phone', 'Test phone']);

    await unpairOther(kept.device, kept.secrets, (await readPairing(lost.device)).deviceId);
    await lost.save({ title: 'Meanwhile' });
    await expect(lost.sync()).rejects.toThrow(NotPaired);

    await lost.join(kept);
    await syncInTurn(lost, kept);
    expect(await kept.titles()).toEqual(['Before', 'Meanwhile']);
  });

  test('a device that leaves gives up its token and deletes nothing', async () => {
    const [leaving, staying] = await pairedPhones(service);
    await leaving.save({ title: 'Kept' });
    await leaving.sync();
    const token = await leaving.secrets.getItem('sync-token');
    const told = new Promise((resolve) => (leaving.link = (_, send) => send().finally(resolve)));
    await unpair(leaving.device, leaving.secrets);
    await told;

    expect(await pullStatus(token)).toBe(401);
    await staying.sync();
    expect([await leaving.titles(), await staying.titles()]).toEqual([['Kept'], ['Kept']]);
  });

  test('it works with no network', async () => {
    const [phone] = await pairedPhones(service, 1);
    phone.link = () => Promise.reject(new Error('ENETUNREACH'));
    await unpair(phone.device, phone.secrets);
    expect([await readPairing(phone.device), await phone.secrets.getItem('sync-token')]).toEqual([null, null]);
  });

  test('one library can neither see nor unpair the devices of another', async () => {
    const [ours, theirs] = [await service.newLibrary(), await service.newLibrary()];
    await service.ask('DELETE', `devices/${theirs.deviceId}`, ours);
    expect(await pullStatus(theirs.token)).toBe(200);
    expect((await service.ask('GET', 'devices', ours)).body.devices.map(({ id }) => id)).toEqual([ours.deviceId]);
  });
});
