import type { FilterId, MusicTrackId, NewPost, Overlay } from '@meanwhile/contract';
import { createSlice, nanoid, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { everyone, toPostFields, type Reach } from '../../compose/reach/reach';
import type { Size } from '../stage/geometry';
import type { Placement } from '../stage/placement';
import { CENTRED, moved, type Move } from './moves';

export type Wording = Pick<
  Extract<Overlay, { kind: 'text' }>,
  'kind' | 'text' | 'color' | 'hasBackdrop'
>;
type Content = Wording | Omit<Extract<Overlay, { kind: 'sticker' }>, keyof Placement>;

export interface Layer {
  key: string;
  overlay: Overlay;
  /** Its size before it is placed. */
  art: Size;
}

interface Choices {
  filter: FilterId | null;
  musicTrackId: MusicTrackId | null;
  text: string;
  reach: Reach;
}

/** All of a Moment but its clip, so that the clip can be changed with nothing lost. */
export interface Draft extends Choices {
  layers: Layer[];
  selectedKey?: string;
}

export interface DraftProps {
  draft: Draft;
  dispatch(action: UnknownAction): void;
}

export const blankDraft: Draft = {
  filter: null,
  musicTrackId: null,
  text: '',
  reach: everyone,
  layers: [],
};

/** New overlays take turns at these heights, so that one does not hide the last. */
const LANDINGS = [0.45, 0.28, 0.62];

export function selectedLayer({ layers, selectedKey }: Draft): Layer | undefined {
  return layers.find(({ key }) => key === selectedKey);
}

export const { actions: change, reducer: draftReducer } = createSlice({
  name: 'momentDraft',
  initialState: blankDraft,
  reducers: {
    chose: (draft, { payload }: PayloadAction<Partial<Choices>>) => ({ ...draft, ...payload }),
    added: {
      prepare: (content: Content) => ({ payload: { key: nanoid(), content } }),
      reducer(
        draft,
        { payload: { key, content } }: PayloadAction<{ key: string; content: Content }>,
      ) {
        const y = LANDINGS[draft.layers.length % LANDINGS.length] ?? CENTRED.y;
        const overlay = { ...content, ...CENTRED, y };
        draft.layers.push({ key, overlay, art: { width: 0, height: 0 } });
        draft.selectedKey = key;
      },
    },
    measured(draft, { payload }: PayloadAction<Pick<Layer, 'key' | 'art'>>) {
      const layer = draft.layers.find(({ key }) => key === payload.key);
      if (layer) layer.art = payload.art;
    },
    selected(draft, { payload }: PayloadAction<string | undefined>) {
      draft.selectedKey = payload;
    },
    edited(draft, { payload }: PayloadAction<Wording | Placement>) {
      const layer = selectedLayer(draft);
      if (layer) Object.assign(layer.overlay, payload);
    },
    nudged(draft, { payload }: PayloadAction<Move>) {
      const layer = selectedLayer(draft);
      if (layer) Object.assign(layer.overlay, moved(layer.overlay, payload));
    },
    removed(draft) {
      draft.layers = draft.layers.filter(({ key }) => key !== draft.selectedKey);
    },
  },
});

export function toMomentFields({
  filter,
  layers,
  musicTrackId,
  text,
  reach,
}: Draft): Partial<NewPost> {
  const edits = { filter, overlays: layers.map(({ overlay }) => overlay) };
  return { type: 'moment', text, musicTrackId, edits, ...toPostFields(reach) };
}
