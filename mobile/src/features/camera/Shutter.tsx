import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressRing } from '../../components/ProgressRing';
import { Tappable } from '../../components/Tappable';
import { makeStyles } from '../../theme/makeStyles';
import { sizes } from '../../theme/tokens';

interface Props {
  action: 'takePhoto' | 'record' | 'stop';
  /** How much of the longest clip is recorded, from 0 to 1. */
  progress: number;
  disabled: boolean;
  onPress(): void;
}

export function Shutter({ action, progress, disabled, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      aria-label={t(`camera.${action}`)}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.shutter, action === 'stop' ? styles.recording : styles.resting]}
    >
      {action === 'stop' ? (
        <ProgressRing
          label={t('camera.recorded')}
          tone="danger"
          size={sizes.shutter}
          value={progress}
        >
          <View style={styles.stop} />
        </ProgressRing>
      ) : (
        <View style={[styles.disc, styles[action]]} />
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  shutter: { width: sizes.shutter, height: sizes.shutter, borderRadius: radius.pill },
  resting: {
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderColor: colors.text,
    backgroundColor: colors.shadow,
  },
  recording: { backgroundColor: colors.scrim },
  disc: { flex: 1, borderRadius: radius.pill },
  takePhoto: { backgroundColor: colors.text },
  record: { backgroundColor: colors.hangUp },
  stop: {
    width: sizes.icon.xl,
    height: sizes.icon.xl,
    borderRadius: radius.tail,
    backgroundColor: colors.danger,
  },
}));
