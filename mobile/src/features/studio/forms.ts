import { agentSettings, latinDigits, limits } from '@meanwhile/contract';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

export const identityForm = agentSettings.pick({ name: true, persona: true });
export type IdentityValues = z.input<typeof identityForm>;

export const typedPrice = z
  .string()
  .transform((typed) => Number(latinDigits(typed)))
  .pipe(agentSettings.shape.pricePerMessageCredits);

export const listingForm = agentSettings
  .pick({ tagline: true, category: true })
  .extend({ pricePerMessageCredits: typedPrice });
export type ListingControl = Control<
  z.input<typeof listingForm>,
  unknown,
  z.output<typeof listingForm>
>;

/** `slot` picks the incoming message that prompts a sample, and stays when others are removed. */
const sample = z.object({ slot: z.int(), isPrompted: z.boolean(), text: z.string() });
type Sample = z.infer<typeof sample>;

export const toneForm = z.object({
  toneSamples: z
    .array(sample)
    .transform((samples) => samples.map(({ text }) => text))
    .pipe(agentSettings.shape.toneSamples),
});
export type ToneValues = z.input<typeof toneForm>;
export type ToneChanges = z.output<typeof toneForm>;

export function withAnotherSample(samples: Sample[]): Sample[] {
  const taken = new Set(samples.map(({ slot }) => slot));
  let slot = 0;
  while (taken.has(slot)) slot++;
  return [...samples, { slot, isPrompted: true, text: '' }];
}

/** The server keeps replies alone, so a saved sample shows no incoming message. */
export function toneValuesOf(saved: string[]): ToneValues {
  let toneSamples = saved.map((text, slot) => ({ slot, isPrompted: false, text }));
  while (toneSamples.length < limits.toneSamples.min) toneSamples = withAnotherSample(toneSamples);
  return { toneSamples };
}

/** A topic that is typed but not yet a chip is saved with the rest. */
export const topicsForm = z
  .object({ avoidTopics: z.array(z.string()), typed: agentSettings.shape.avoidTopics.element })
  .transform(({ avoidTopics, typed }) => ({ avoidTopics: [...avoidTopics, typed] }))
  .pipe(agentSettings.pick({ avoidTopics: true }));
export type TopicsValues = z.input<typeof topicsForm>;
export type TopicsChanges = z.output<typeof topicsForm>;
