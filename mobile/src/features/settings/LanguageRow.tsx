import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { ownNames, type Language } from './languages';

interface Props {
  language: Language;
  selected: boolean;
  onPress(): void;
}

export function LanguageRow({ language, selected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const name = t(`settings.language.names.${language}`);
  return (
    <Card
      compact
      role="radio"
      aria-checked={selected}
      selected={selected}
      onPress={onPress}
      style={{ padding: spacing.lg }}
    >
      <Row gap="sm">
        <Row grow wrap gap="sm">
          <Text variant="strong">{ownNames[language]}</Text>
          {name !== ownNames[language] && (
            <Text variant="small" tone="muted">
              {name}
            </Text>
          )}
        </Row>
        {selected && <Icon icon={Check} tone="accent" />}
      </Row>
    </Card>
  );
}
