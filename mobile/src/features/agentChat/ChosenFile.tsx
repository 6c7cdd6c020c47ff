import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

/** The file that will go with the next message. */
export function ChosenFile({ name, onRemove }: { name: string; onRemove(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card compact>
      <Row gap="md">
        <IconDisc icon={FileText} tone="accent" />
        <Stack grow>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
        </Stack>
        <IconButton
          icon={X}
          variant="ghost"
          label={t('agentChat.file.remove', { name })}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}
