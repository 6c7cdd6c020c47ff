import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountPill } from '../../components/CountPill';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/tokens';
import { useCountUnreadNotificationsQuery } from './notificationsApi';

export function NotificationsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useCountUnreadNotificationsQuery().data?.count ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={t('notifications.button', { count })}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden style={styles.count}>
        <CountPill small count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: -spacing.xxs, right: 0, pointerEvents: 'none' },
});
