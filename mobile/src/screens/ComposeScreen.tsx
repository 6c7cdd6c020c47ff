import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../api/OfflineNotice';
import { useAppSelector } from '../app/hooks';
import { Button } from '../components/Button';
import { FormScreen } from '../components/FormScreen';
import { Header } from '../components/Header';
import { Notice } from '../components/Notice';
import { useToast } from '../components/useToast';
import { DiscardDraftButton } from '../features/compose/DiscardDraftButton';
import { DraftEditor } from '../features/compose/DraftEditor';
import { selectIsBlank } from '../features/compose/state/postDraft';
import { usePublish } from '../features/compose/usePublish';
import type { ScreenProps } from '../navigation/routes';

export function ComposeScreen({ navigation }: ScreenProps<'Compose'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const isBlank = useAppSelector(selectIsBlank);
  const { isReady, isPosting, problem, publish } = usePublish(() => {
    toast.show(t('compose.posted'));
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Flow' });
  });
  const [isPicking, setIsPicking] = useState(false);
  const holdsDraft = !isBlank && !isPosting;

  function leave(): void {
    if (holdsDraft) toast.show(t('compose.draftSaved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      header={
        <Header
          title={t('compose.title')}
          onBack={leave}
          actions={holdsDraft && <DiscardDraftButton />}
        />
      }
      footer={
        <>
          <OfflineNotice message={t('compose.offline')} />
          {problem && holdsDraft ? <Notice tone="danger" message={problem} /> : null}
          <Button
            label={t('compose.post')}
            disabled={!isReady || isPicking}
            loading={isPosting}
            onPress={publish}
          />
        </>
      }
    >
      <DraftEditor isLocked={isPosting} isPicking={isPicking} onPickingChange={setIsPicking} />
    </FormScreen>
  );
}
