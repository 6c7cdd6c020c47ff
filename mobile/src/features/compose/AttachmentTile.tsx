import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Tappable } from '../../components/Tappable';
import { makeStyles } from '../../theme/makeStyles';
import { sizes } from '../../theme/tokens';
import { selectUploadProgress } from '../chat/state/uploadProgress';
import { Photo } from '../media/Photo';
import { postDraft, type Attachment } from './state/postDraft';

interface Props {
  attachment: Attachment;
  /** Such as "Photo 2". */
  name: string;
}

export function AttachmentTile({ attachment, name }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { key, kind, file, poster, uploadId, failure } = attachment;
  const progress = useAppSelector((state) => selectUploadProgress(state, key) ?? 0);
  const picture = kind === 'video' ? poster : file;

  return (
    <View style={styles.tile}>
      <View accessible role="img" aria-label={name} style={StyleSheet.absoluteFill}>
        <Photo url={picture?.uri ?? null} />
      </View>
      {kind === 'video' && (
        <View style={[styles.disc, styles.videoMark]}>
          <Icon icon={Play} size="xs" />
        </View>
      )}
      {!uploadId && !failure && (
        <View style={styles.veil}>
          <ProgressRing
            label={t('compose.uploading', { name })}
            tone="accent"
            size={sizes.icon.xl}
            value={progress}
          >
            <Icon icon={ArrowUp} size="sm" />
          </ProgressRing>
        </View>
      )}
      {failure && (
        <Tappable
          aria-label={t('compose.retry', { name })}
          onPress={() => dispatch(postDraft.actions.retried(key))}
          style={styles.veil}
        >
          <Icon icon={RotateCw} size="lg" tone="danger" />
        </Tappable>
      )}
      <Tappable
        aria-label={t('compose.remove', { name })}
        onPress={() => dispatch(postDraft.actions.detached(key))}
        style={styles.remove}
      >
        <View style={styles.disc}>
          <Icon icon={X} size="sm" />
        </View>
      </Tappable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.row,
    backgroundColor: colors.raised,
  },
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  disc: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
  videoMark: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'flex-end',
    padding: spacing.xs + spacing.xxs,
  },
}));
