import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../app/hooks';
import { IconButton } from '../../../components/IconButton';
import { ProgressRing } from '../../../components/ProgressRing';
import { Stack } from '../../../components/Stack';
import { makeStyles } from '../../../theme/makeStyles';
import { sizes } from '../../../theme/tokens';
import { cancelMessage } from '../state/chatThunks';
import { selectUploadProgress } from '../state/uploadProgress';
import type { Entry } from '../thread/timeline';

/** Lies over the middle of a picture, or over a file's icon. */
export function UploadRing({ entry: { clientId, kind } }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const progress = useAppSelector((state) => selectUploadProgress(state, clientId) ?? 0);
  return (
    <Stack align={kind === 'file' ? 'flex-start' : 'center'} justify="center" style={styles.layer}>
      <View style={styles.disc}>
        <ProgressRing
          label={t('chat.upload.progress')}
          tone="accent"
          size={sizes.touch}
          value={progress}
        />
        <IconButton
          icon={X}
          variant="ghost"
          tone="default"
          label={t('chat.upload.cancel')}
          onPress={() => dispatch(cancelMessage(clientId))}
          style={styles.cancel}
        />
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: spacing.sm + sizes.hairline,
    pointerEvents: 'box-none',
  },
  disc: { padding: spacing.xxs, borderRadius: radius.pill, backgroundColor: colors.card },
  cancel: { position: 'absolute', top: spacing.xxs, left: spacing.xxs },
}));
