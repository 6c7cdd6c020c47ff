import { limits } from '@meanwhile/contract';
import { useReducer, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardSheet } from '../components/DiscardSheet';
import { useToast } from '../components/useToast';
import { Capture } from '../features/camera/Capture';
import { Details } from '../features/moments/creator/Details';
import { blankDraft, draftReducer } from '../features/moments/creator/draft';
import { Editor } from '../features/moments/creator/Editor';
import { useClip } from '../features/moments/creator/useClip';
import { usePostMoment } from '../features/moments/creator/usePostMoment';
import type { ScreenProps } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/useDiscardGuard';

export function MomentCreatorScreen({ navigation }: ScreenProps<'MomentCreator'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [step, setStep] = useState<'capture' | 'edit' | 'details'>('capture');
  const [draft, dispatch] = useReducer(draftReducer, blankDraft);
  const [clip, chooseClip] = useClip();
  const { sheet, leaveSaved } = useDiscardGuard(clip !== undefined);
  const posting = usePostMoment(({ id, authorId }) => {
    toast.show(t('momentCreator.posted'));
    if (!navigation.isFocused()) return;
    leaveSaved();
    navigation.navigate('MomentPlayer', { authorId, postId: id });
  });
  const editing = clip && { clip, draft, dispatch, onChangeClip: () => setStep('capture') };

  return (
    <>
      {step === 'capture' && (
        <Capture
          modes={['video']}
          minSeconds={limits.momentSec.min}
          maxSeconds={limits.momentSec.max}
          onCaptured={(picked) => {
            chooseClip(picked);
            setStep('edit');
          }}
          onClose={clip ? () => setStep('edit') : navigation.goBack}
        />
      )}
      {step === 'edit' && editing && (
        <Editor {...editing} onNext={() => setStep('details')} onClose={navigation.goBack} />
      )}
      {step === 'details' && editing && (
        <Details {...editing} posting={posting} onBack={() => setStep('edit')} />
      )}
      <DiscardSheet {...sheet} />
    </>
  );
}
