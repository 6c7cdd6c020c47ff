import type { PushMessage } from '@meanwhile/contract';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, Text, TouchableOpacity } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { bannerShownForMs } from '../device/standInPush';

export interface Banner {
  message: PushMessage;
  onTap(): void;
}

interface Props extends Banner {
  onClose(): void;
}

export function PushBanner({ message, onTap, onClose }: Props): ReactElement {
  useEffect(() => {
    const leaving = setTimeout(onClose, bannerShownForMs);
    return () => clearTimeout(leaving);
  }, [message, onClose]);

  function open(): void {
    onClose();
    onTap();
  }

  return (
    <TouchableOpacity role="button" onPress={open} style={styles.banner}>
      <Text numberOfLines={1} style={styles.title}>
        {message.title}
      </Text>
      <Text numberOfLines={2} style={styles.body}>
        {message.body}
      </Text>
    </TouchableOpacity>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    left: 8,
    right: 8,
    padding: 14,
    borderRadius: 22,
    backgroundColor: '#f2f2f7',
    boxShadow: '0 8px 32px #00000059',
  },
  title: { color: '#111114', fontWeight: 'bold' },
  body: { color: '#111114' },
});
