import type { Media } from '@meanwhile/contract';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { OnDark } from '../../../theme/OnDark';
import { Photo } from '../Photo';
import { Stage } from './Stage';
import { useZoom } from './useZoom';
import { VideoStage } from './VideoStage';

interface Props {
  media: Media;
  title: string;
  subtitle: string;
  onClose(): void;
}

/** A photo or a video over the whole screen, for as long as it is mounted. */
export function MediaViewer(props: Props): ReactElement {
  return (
    <Modal
      aria-label={props.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <StatusBar barStyle="light-content" />
      <OnDark>
        <Viewer {...props} />
      </OnDark>
    </Modal>
  );
}

function Viewer({ media, title, subtitle, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const zoom = useZoom(onClose);
  const [hasFailed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);
  const isVideo = media.kind === 'video';

  const stage = isVideo ? (
    <VideoStage media={media} zoom={zoom} onError={fail} />
  ) : (
    <Stage label={t('media.image')} zoom={zoom}>
      <Photo url={media.url} placeholder={media.thumbnailUrl} fit="contain" onError={fail} />
    </Stage>
  );

  return (
    <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.fill}>
      <Animated.View style={[styles.backdrop, zoom.fade]} />
      {hasFailed ? (
        <ErrorState
          reason={t(isVideo ? 'media.failed.video' : 'media.failed.image')}
          onRetry={() => setFailed(false)}
        />
      ) : (
        stage
      )}
      <Animated.View style={[styles.top, { paddingTop: insets.top }, zoom.fade]}>
        <Row gap="md" style={styles.header}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          <Stack grow>
            <Text role="heading" variant="strong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          </Stack>
          {!hasFailed && (
            <IconButton
              icon={zoom.isZoomed ? ZoomOut : ZoomIn}
              label={t(zoom.isZoomed ? 'media.zoomOut' : 'media.zoomIn')}
              onPress={zoom.toggle}
            />
          )}
        </Row>
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  top: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.scrim },
  header: { minHeight: sizes.header, paddingHorizontal: spacing.md },
}));
