import { useTranslation } from 'react-i18next';
import { api, outcomeOf } from '../../api/api';
import type { Services } from '../../api/services';
import { useReason } from '../../api/useReason';
import { useAppDispatch } from '../../app/hooks';
import type { AppThunk } from '../../app/storeTypes';
import { useToast } from '../../components/useToast';
import type { LocalFile } from '../../device/files';
import { drafts } from '../chat/state/drafts';

async function transcribe({ http }: Services, file: LocalFile): Promise<{ text: string }> {
  const { id: uploadId } = await http.upload({ file });
  return http.call('transcribe', { body: { uploadId } });
}

const { useDictateMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    dictate: build.mutation<{ text: string }, LocalFile>({
      queryFn: (file, { extra }) => outcomeOf(transcribe(extra as Services, file)),
    }),
  }),
});

interface Dictation {
  isWorking: boolean;
  failure?: string;
  writeDown(recording: LocalFile): Promise<void>;
  retry(): void;
  dismiss(): void;
}

function addToDraft(conversationId: string, words: string): AppThunk {
  return (dispatch, getState) => {
    const text = `${drafts.selectors.in(getState(), conversationId)} ${words}`.trim();
    dispatch(drafts.actions.changed({ conversationId, text }));
  };
}

/** Puts what was said into the draft, where it can be corrected before it is sent. */
export function useDictation(draftKey: string): Dictation {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const toast = useToast();
  const reasonFor = useReason();
  const [dictate, { isLoading, error, originalArgs, reset }] = useDictateMutation();

  async function writeDown(recording: LocalFile): Promise<void> {
    const { data } = await dictate(recording);
    if (data?.text) dispatch(addToDraft(draftKey, data.text));
    else if (data) toast.error(t('agentChat.dictation.silent'));
  }

  return {
    writeDown,
    dismiss: reset,
    isWorking: isLoading,
    failure: error && reasonFor(error),
    retry: () => originalArgs && void writeDown(originalArgs),
  };
}
