import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { RowSummary } from '../../components/RowSummary';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { AppearanceChoice } from './AppearanceChoice';
import { SignOutRow } from './SignOutRow';
import { useMe } from './useMe';

interface Props {
  visible: boolean;
  onClose(): void;
}

export function AccountSheet(sheet: Props): ReactElement {
  const { t } = useTranslation();
  const { displayName, handle, avatarUrl } = useMe();
  return (
    <Sheet {...sheet} title={t('onboarding.account.open')}>
      <Stack gap="lg">
        <Row gap="md">
          <Avatar name={displayName} url={avatarUrl} size="lg" />
          <RowSummary title={displayName} subtitle={t('onboarding.account.handle', { handle })} />
        </Row>
        <AppearanceChoice />
        <SignOutRow />
      </Stack>
    </Sheet>
  );
}
