import { wishes } from '../api/wishes/wishes';
import { agentChats } from '../features/agentChat/agentChats';
import { drafts } from '../features/chat/state/drafts';
import { outbox } from '../features/chat/state/outbox';
import { typing } from '../features/chat/state/typing';
import { uploadProgress } from '../features/chat/state/uploadProgress';
import { translations } from '../features/chat/translation/translations';
import { postDraft } from '../features/compose/state/postDraft';
import { celebrations } from '../features/gifts/celebrations';
import { replyDrafts } from '../features/posts/replies/replyDrafts';
import { banNotice } from '../features/session/banNotice';
import { sessionSlice } from '../features/session/sessionSlice';
import { setupSlice } from '../features/studio/setup/setupSlice';
import { playback } from '../features/voice/playback';

/** Saved on the phone whole, never trimmed, and wiped at sign-out. */
export const savedSlices = {
  session: sessionSlice.reducer,
  outbox: outbox.reducer,
  wishes: wishes.reducer,
  drafts: drafts.reducer,
  postDraft: postDraft.reducer,
  replyDrafts: replyDrafts.reducer,
  agentChats: agentChats.reducer,
  agentSetup: setupSlice.reducer,
};

/** Held in memory only, and wiped at sign-out. */
export const passingSlices = {
  typing: typing.reducer,
  translations: translations.reducer,
  uploadProgress: uploadProgress.reducer,
  playback: playback.reducer,
  celebrations: celebrations.reducer,
  banNotice: banNotice.reducer,
};
