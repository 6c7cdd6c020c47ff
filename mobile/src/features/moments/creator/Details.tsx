import { isRefusalCode, limits, postText } from '@meanwhile/contract';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineNotice } from '../../../api/OfflineNotice';
import { useIsOnline } from '../../../api/useIsOnline';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/FormScreen';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { TextField } from '../../../components/TextField';
import { makeStyles } from '../../../theme/makeStyles';
import { ReachControls } from '../../compose/reach/ReachControls';
import { Photo } from '../../media/Photo';
import { REFERENCE, STAGE_RATIO } from '../stage/geometry';
import { OverlayView } from '../stage/OverlayView';
import { Stage } from '../stage/Stage';
import { ClipFault } from './ClipFault';
import { change, type DraftProps } from './draft';
import type { Clip } from './useClip';
import type { Posting } from './usePostMoment';

interface Props extends DraftProps {
  clip: Clip;
  posting: Posting;
  onChangeClip(): void;
  onBack(): void;
}

/** The last step: a caption, an audience, and the button that posts. */
export function Details({
  clip,
  draft,
  dispatch,
  posting,
  onChangeClip,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { isPosting, problem, post } = posting;
  const textFault = postText.safeParse(draft.text).error?.issues[0]?.message;

  const footer = clip.fault ? (
    <ClipFault fault={clip.fault} onChangeClip={onChangeClip} />
  ) : (
    <>
      <OfflineNotice message={t('momentCreator.offline')} />
      {problem ? <Notice tone="danger" message={problem} /> : null}
      {isPosting && <ProgressBar label={t('momentCreator.uploading')} value={clip.progress} />}
      <Button
        label={t('momentCreator.post')}
        disabled={!isOnline || Boolean(textFault)}
        loading={isPosting}
        onPress={() => post(clip, draft)}
      />
    </>
  );

  return (
    <FormScreen
      header={
        <View style={isPosting && styles.locked}>
          <Header title={t('momentCreator.title')} onBack={onBack} />
        </View>
      }
      footer={footer}
    >
      <Stack gap="sm" align="center">
        <View aria-hidden style={styles.cover}>
          <Stage filter={draft.filter} picture={<Photo url={clip.poster?.uri ?? null} />}>
            {draft.layers.map(({ key, overlay }) => (
              <OverlayView key={key} overlay={overlay} />
            ))}
          </Stage>
        </View>
        {draft.musicTrackId && (
          <View>
            <Tag tone="accent" icon={Music} label={t(`music.tracks.${draft.musicTrackId}.title`)} />
          </View>
        )}
      </Stack>
      <Stack gap="md" style={isPosting && styles.locked}>
        <TextField
          multiline
          minLines={2}
          readOnly={isPosting}
          label={t('momentCreator.caption')}
          placeholder={t('momentCreator.captionPlaceholder')}
          limit={limits.postLength}
          error={
            textFault && t(`refusals.${isRefusalCode(textFault) ? textFault : 'invalid_value'}`)
          }
          value={draft.text}
          onChangeText={(text) => dispatch(change.chose({ text }))}
        />
        <ReachControls
          value={draft.reach}
          onChange={(reach) => dispatch(change.chose({ reach }))}
        />
      </Stack>
    </FormScreen>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  cover: {
    width: REFERENCE.width / 3,
    aspectRatio: STAGE_RATIO,
    overflow: 'hidden',
    borderRadius: radius.row,
    backgroundColor: colors.raised,
  },
  locked: { pointerEvents: 'none' },
}));
