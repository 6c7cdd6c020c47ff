import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, useState, type ReactElement } from 'react';
import { Image, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOnline } from '../../api/useIsOnline';
import { IconDisc } from '../../components/IconDisc';
import { Stack } from '../../components/Stack';

const PLACEHOLDER_BLUR = 4;

interface Props {
  url: string | null;
  /** Shown, blurred, until the picture has loaded. */
  placeholder?: string | null;
  fit?: 'cover' | 'contain';
  /** By default it fills its parent, which must have a size of its own. */
  style?: StyleProp<ViewStyle>;
  /** Keep the identity of these two: a new function loads the picture again. */
  onLoad?(): void;
  /** For a parent that shows the failure itself. */
  onError?(): void;
}

/** A picture that failed is asked for again when its link is renewed or the phone is back online. */
export function Photo({
  url,
  placeholder,
  fit = 'cover',
  style = StyleSheet.absoluteFill,
  onLoad,
  onError,
}: Props): ReactElement {
  const isOnline = useIsOnline();
  const [isLoaded, setLoaded] = useState(false);
  const [failure, setFailure] = useState<{ url: Props['url']; wasOnline: boolean }>();
  if (failure && (failure.url !== url || failure.wasOnline !== isOnline)) setFailure(undefined);

  const succeed = useCallback(() => {
    setLoaded(true);
    onLoad?.();
  }, [onLoad]);
  const fail = useCallback(() => {
    setLoaded(false);
    setFailure({ url, wasOnline: isOnline });
    onError?.();
  }, [url, isOnline, onError]);

  return (
    <Stack aria-hidden align="center" justify="center" style={[styles.frame, style]}>
      {placeholder && !isLoaded ? (
        <Image
          source={{ uri: placeholder }}
          blurRadius={PLACEHOLDER_BLUR}
          resizeMode={fit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {url && !failure ? (
        <Image
          source={{ uri: url }}
          resizeMode={fit}
          onLoad={succeed}
          onError={fail}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {failure && !onError && <IconDisc icon={ImageOff} tone="muted" />}
    </Stack>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
