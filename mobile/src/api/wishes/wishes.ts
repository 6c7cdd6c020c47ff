import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../failure';

/** What each kind of wish asks for. `app/wishSenders.ts` says how it reaches the server. */
export interface WishValues {
  /** Of a conversation: the last `seq` that was read. */
  readMark: number;
  /** Of a person. */
  follow: boolean;
  /** Of a post, like the next two. */
  like: boolean;
  save: boolean;
  repost: boolean;
  /** Of a story. */
  storySeen: true;
}

export type WishKind = keyof WishValues;

/** A write of which only the last state asked for matters, and which is safe to repeat. */
export type Wish<Kind extends WishKind = WishKind> = {
  [One in Kind]: { kind: One; id: string; value: WishValues[One] };
}[Kind];

function without(queue: Wish[], { kind, id, value }: Wish): Wish[] {
  return queue.filter((wish) => !(wish.kind === kind && wish.id === id && wish.value === value));
}

/** The wishes that the server has yet to hear, oldest first. */
export const wishes = createSlice({
  name: 'wishes',
  initialState: { queue: [] as Wish[] },
  reducers: {
    wished({ queue }, { payload }: PayloadAction<Wish>) {
      const earlier = queue.find(({ kind, id }) => kind === payload.kind && id === payload.id);
      if (earlier) earlier.value = payload.value;
      else queue.push(payload);
    },
    // Neither of these removes a wish that changed while it was on its way.
    granted: ({ queue }, { payload }: PayloadAction<Wish>) => ({ queue: without(queue, payload) }),
    refused: ({ queue }, { payload }: PayloadAction<{ wish: Wish; refusal: Failure }>) => ({
      queue: without(queue, payload.wish),
    }),
  },
  selectors: { next: ({ queue }) => queue[0] },
});

export const { wished } = wishes.actions;

/** Show this in place of the server's value for as long as there is one. */
export function selectWished<Kind extends WishKind>(
  state: { wishes: { queue: Wish[] } },
  kind: Kind,
  id: string,
): WishValues[Kind] | undefined {
  const wish = state.wishes.queue.find((one) => one.kind === kind && one.id === id);
  return wish?.value as WishValues[Kind] | undefined;
}
