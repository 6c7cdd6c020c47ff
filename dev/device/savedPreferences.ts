import type { Preferences } from '@meanwhile/mobile/src/app/preferencesSlice';

export const savedSlot = 'app/persist:saved';

/** What the app would have saved in that slot, had someone made these choices. */
export function savedPreferences(preferences: Preferences): string {
  return JSON.stringify({ preferences: JSON.stringify(preferences) });
}
