import { notBetween } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type { Database } from './database';
import { refusal } from './failures';
import { wrongGuesses } from './schema';

const MINUTE_MS = 60_000;
/** The second holds even if senders can lie about their address, and keeps the chance of hitting a code under 1 in 10⁸. */
const WRONG_GUESSES_A_MINUTE = { fromOneSender: 10, fromAll: 1000 };

/** Who is asking, by the address that the proxy adds last to X-Forwarded-For. Requests without one count as one sender's. */
export function senderOf(forwardedFor = ''): string {
  const last = forwardedFor.split(',').at(-1)!.trim();
  if (!ipaddr.isValid(last)) return '';
  const address = ipaddr.process(last);
  // One IPv6 subscriber has a whole network of addresses.
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

export async function requireGuessesLeft(tx: Database, sender: string, now: number): Promise<void> {
  // In both directions, since the clock can be set back.
  await tx.delete(wrongGuesses).where(notBetween(wrongGuesses.madeAt, now - MINUTE_MS + 1, now + MINUTE_MS));
  const recent = await tx.select().from(wrongGuesses);
  const { fromOneSender, fromAll } = WRONG_GUESSES_A_MINUTE;
  if (recent.length >= fromAll || recent.filter((guess) => guess.sender === sender).length >= fromOneSender) {
    throw refusal(429, 'Too many wrong keys or codes were tried. Wait a minute, then try again.');
  }
}
