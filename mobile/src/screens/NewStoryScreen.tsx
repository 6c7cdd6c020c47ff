import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardSheet } from '../components/DiscardSheet';
import { useToast } from '../components/useToast';
import type { PickedMedia } from '../device/files';
import { Capture } from '../features/camera/Capture';
import { everyone } from '../features/compose/reach/reach';
import { StoryForm } from '../features/stories/creator/StoryForm';
import { useShareStory } from '../features/stories/creator/useShareStory';
import type { ScreenProps } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/useDiscardGuard';

const rules = { modes: ['photo', 'video'], minSeconds: 1, maxSeconds: 30 } as const;

export function NewStoryScreen({ navigation }: ScreenProps<'NewStory'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [file, setFile] = useState<PickedMedia>();
  const [isRetaking, setRetaking] = useState(false);
  const [details, setDetails] = useState({ text: '', reach: everyone, isHighlight: false });
  const guard = useDiscardGuard(file !== undefined);
  const sharing = useShareStory(() => {
    toast.show(t('stories.creator.shared'));
    guard.leaveSaved();
  });

  function take(picked: PickedMedia): void {
    setFile(picked);
    setRetaking(false);
  }

  return (
    <>
      {file && !isRetaking ? (
        <StoryForm
          file={file}
          details={details}
          sharing={sharing}
          onChange={setDetails}
          onRetake={() => setRetaking(true)}
          onBack={navigation.goBack}
        />
      ) : (
        <Capture
          {...rules}
          onCaptured={take}
          onClose={file ? () => take(file) : navigation.goBack}
        />
      )}
      <DiscardSheet {...guard.sheet} />
    </>
  );
}
