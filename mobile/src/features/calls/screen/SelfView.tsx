import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { useDevice } from '../../../device/DeviceContext';
import { makeStyles } from '../../../theme/makeStyles';
import type { CallView } from '../state/callView';

export function SelfView({
  view: { mode, mine, myStream },
}: {
  view: CallView;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { StreamView } = useDevice().calling;
  if (mode !== 'video' || !myStream) return null;
  return (
    <Stack
      role="img"
      aria-label={t('calls.yourPicture')}
      align="center"
      justify="center"
      style={styles.frame}
    >
      {mine.isCameraOn ? (
        <StreamView stream={myStream} isMirrored={mine.isFrontCamera} isOnTop />
      ) : (
        <Icon icon={VideoOff} size="lg" tone="muted" />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, floatingShadow, radius, sizes }) => ({
  frame: {
    ...sizes.call.selfView,
    overflow: 'hidden',
    borderRadius: radius.row,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
}));
