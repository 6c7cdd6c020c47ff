import Plus from 'lucide-react-native/icons/plus';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineNotice } from '../../../api/OfflineNotice';
import { useAppDispatch, useAppSelector } from '../../../app/hooks';
import { momentsMuted, selectAreMomentsMuted } from '../../../app/preferencesSlice';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { makeStyles } from '../../../theme/makeStyles';
import { useIsNarrow } from '../../../theme/useIsNarrow';
import { usePlayerInsets } from './usePlayerInsets';

interface Props {
  hasMoments: boolean;
  onBack?(): void;
}

export function PlayerHeader({ hasMoments, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { top } = usePlayerInsets();
  const isNarrow = useIsNarrow();
  const isMuted = useAppSelector(selectAreMomentsMuted);
  const actions = (
    <>
      {hasMoments && (
        <IconButton
          icon={isMuted ? VolumeX : Volume2}
          variant="ghost"
          tone="default"
          label={t(isMuted ? 'moments.unmute' : 'moments.mute')}
          onPress={() => dispatch(momentsMuted(!isMuted))}
          style={styles.mute}
        />
      )}
      <IconButton
        icon={Plus}
        variant="primary"
        label={t('moments.create')}
        onPress={() => navigation.navigate('MomentCreator')}
      />
    </>
  );
  return (
    <View style={[styles.header, { top }]}>
      <Header title={t('tabs.moments')} onBack={onBack} actions={actions} />
      <OfflineNotice
        message={t('moments.offline')}
        style={[styles.notice, isNarrow && styles.besideSteps]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  mute: { backgroundColor: colors.scrim },
  notice: { width: '52%', marginLeft: spacing.gutter },
  besideSteps: { marginLeft: spacing.gutter + sizes.touch + spacing.lg },
}));
