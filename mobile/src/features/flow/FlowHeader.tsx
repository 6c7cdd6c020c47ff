import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Mark } from '../../components/Mark';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { NotificationsButton } from '../notifications/NotificationsButton';

export function FlowHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  return (
    <Header
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('posts.flow.search')}
            onPress={() => navigation.navigate('PeopleSearch')}
          />
          <NotificationsButton />
          <IconButton
            icon={Plus}
            variant="primary"
            label={t('posts.flow.compose')}
            onPress={() => navigation.navigate('Compose')}
          />
        </>
      }
    >
      <Row gap="sm">
        <Mark />
        <Text
          role="heading"
          variant={isNarrow ? 'strong' : 'heading'}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {t('common.appName')}
        </Text>
      </Row>
    </Header>
  );
}
