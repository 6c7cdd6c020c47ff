import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PersonSummary } from '../people/PersonSummary';
import { useMe } from '../session/useMe';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  return (
    <Card
      accessibilityHint={t('profile.edit.title')}
      onPress={() => navigation.navigate('EditProfile')}
    >
      <Row gap="sm">
        <Stack grow>
          <PersonSummary person={me} />
        </Stack>
        <Icon icon={Pencil} tone="muted" />
      </Row>
    </Card>
  );
}
