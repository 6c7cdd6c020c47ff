import { limits } from '@meanwhile/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../../api/failure';
import type { PickedMedia } from '../../../device/files';
import { relocate, type HeldFile } from '../../media/heldFile';
import { everyone, type Reach } from '../reach/reach';

export interface Attachment extends HeldFile {
  key: string;
  kind: PickedMedia['kind'];
  /** `file` and `poster` are copies that outlast the app's closing. */
  isKept?: boolean;
  uploadId?: string;
  /** Why it was not uploaded. It then waits to be retried or removed. */
  failure?: Failure;
}

interface PostDraft {
  text: string;
  reach: Reach;
  attachments: Attachment[];
  /** Given at the first attempt to post, and used for every later one. */
  clientId?: string;
}

const blank: PostDraft = { text: '', reach: everyone, attachments: [] };

const find = ({ attachments }: PostDraft, key: string): Attachment | undefined =>
  attachments.find((attachment) => attachment.key === key);

export const postDraft = createSlice({
  name: 'postDraft',
  initialState: blank,
  reducers: {
    edited(draft, { payload }: PayloadAction<Partial<Pick<PostDraft, 'text' | 'reach'>>>) {
      Object.assign(draft, payload);
    },
    attached(draft, { payload }: PayloadAction<Attachment[]>) {
      draft.attachments = [...draft.attachments, ...payload].slice(0, limits.postMedia);
    },
    amended(draft, { payload }: PayloadAction<Partial<Attachment> & { key: string }>) {
      Object.assign(find(draft, payload.key) ?? {}, payload);
    },
    detached(draft, { payload }: PayloadAction<string>) {
      draft.attachments = draft.attachments.filter(({ key }) => key !== payload);
    },
    retried(draft, { payload: key }: PayloadAction<string>) {
      Object.assign(find(draft, key) ?? {}, { failure: undefined, uploadId: undefined });
    },
    filesFound(draft, { payload: addresses }: PayloadAction<Record<string, string>>) {
      for (const attachment of draft.attachments.filter(({ isKept }) => isKept)) {
        const { file, poster } = relocate(attachment.key, attachment, addresses);
        Object.assign(attachment, { poster }, file ? { file } : { isKept: false });
      }
    },
    identified(draft, { payload: clientId }: PayloadAction<string>) {
      draft.clientId = clientId;
    },
    cleared: () => blank,
  },
  selectors: {
    selectPostDraft: (draft) => draft,
    selectAttachments: ({ attachments }) => attachments,
    selectIsBlank: ({ text, attachments }) => !text.trim() && !attachments.length,
  },
});

export const { selectPostDraft, selectAttachments, selectIsBlank } = postDraft.selectors;
