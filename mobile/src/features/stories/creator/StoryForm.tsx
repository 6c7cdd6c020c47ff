import { isRefusalCode, limits, postText } from '@meanwhile/contract';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineNotice } from '../../../api/OfflineNotice';
import { useIsOnline } from '../../../api/useIsOnline';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/FormScreen';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stack } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { ToggleCard } from '../../../components/ToggleCard';
import type { PickedMedia } from '../../../device/files';
import { ReachControls } from '../../compose/reach/ReachControls';
import { StoryPreview } from './StoryPreview';
import type { Sharing, StoryDetails } from './useShareStory';

interface Props {
  file: PickedMedia;
  details: StoryDetails;
  sharing: Sharing;
  onChange(details: StoryDetails): void;
  onRetake(): void;
  onBack(): void;
}

export function StoryForm({
  file,
  details,
  sharing,
  onChange,
  onRetake,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { progress, problem, share } = sharing;
  const isSharing = progress !== undefined;
  const fault = postText.safeParse(details.text).error?.issues[0]?.message;

  return (
    <FormScreen
      header={<Header title={t('stories.creator.title')} onBack={onBack} />}
      footer={
        <>
          <OfflineNotice message={t('stories.creator.offline')} />
          {problem ? <Notice tone="danger" message={problem} /> : null}
          {isSharing && (
            <ProgressBar tone="accent" label={t('stories.creator.uploading')} value={progress} />
          )}
          <Button
            label={t('stories.creator.share')}
            disabled={!isOnline || Boolean(fault)}
            loading={isSharing}
            onPress={() => share(file, details)}
          />
        </>
      }
    >
      <Stack gap="lg" style={isSharing && styles.locked}>
        <StoryPreview file={file} onRetake={onRetake} />
        <Stack gap="sm">
          <TextField
            multiline
            minLines={1}
            maxLines={4}
            readOnly={isSharing}
            label={t('stories.creator.caption')}
            placeholder={t('stories.creator.captionPlaceholder')}
            limit={limits.postLength}
            error={fault && t(`refusals.${isRefusalCode(fault) ? fault : 'invalid_value'}`)}
            value={details.text}
            onChangeText={(text) => onChange({ ...details, text })}
          />
          <ReachControls
            value={details.reach}
            onChange={(reach) => onChange({ ...details, reach })}
          />
          <ToggleCard
            compact
            tone="accent"
            icon={Sparkles}
            title={t('stories.menu.keep')}
            subtitle={t('stories.menu.keepHint')}
            value={details.isHighlight}
            onValueChange={(isHighlight) => onChange({ ...details, isHighlight })}
          />
        </Stack>
      </Stack>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
