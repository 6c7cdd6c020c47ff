import { perServer, type Context } from '../../server/context';
import { calendarOf } from './calendars';
import { listTimeZones } from './repository';

/** PostgreSQL's names for each zone, under the one name that `Intl` gives them all. */
const spellingsOn = perServer(() => new Map<string, Set<string>>());

function intlName(timeZone: string): string | undefined {
  try {
    return calendarOf(timeZone).resolvedOptions().timeZone;
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}

async function spellingsOf(ctx: Context, zone: string): Promise<string[]> {
  const spellings = spellingsOn(ctx);
  if (spellings.size === 0) {
    for (const spelling of await listTimeZones(ctx.db)) {
      const name = intlName(spelling);
      if (name) spellings.set(name, new Set(spellings.get(name)).add(spelling));
    }
  }
  return [...(spellings.get(zone) ?? [])];
}

/**
 * A name for a phone's time zone that both `Intl` and PostgreSQL accept, if there is one.
 * They can differ: a phone may say Asia/Calcutta where PostgreSQL has only Asia/Kolkata.
 */
export async function knownTimeZone(ctx: Context, timeZone: string): Promise<string | undefined> {
  const zone = intlName(timeZone);
  if (!zone || zone === 'UTC') return zone;
  const spellings = await spellingsOf(ctx, zone);
  return [timeZone, zone].find((name) => spellings.includes(name)) ?? spellings[0];
}
