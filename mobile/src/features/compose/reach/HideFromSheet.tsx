import { limits, type Person } from '@meanwhile/contract';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { OfflineNotice } from '../../../api/OfflineNotice';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useSearch } from '../../../components/useSearch';
import { sizes } from '../../../theme/tokens';
import { PeopleChoices } from './PeopleChoices';

interface Props {
  initial: Person[];
  onDone(people: Person[]): void;
  onClose(): void;
}

export function HideFromSheet({ initial, onDone, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { query, field, restart } = useSearch();
  const [chosen, setChosen] = useState(initial);

  function toggle(person: Person): void {
    const others = chosen.filter(({ id }) => id !== person.id);
    setChosen(others.length < chosen.length ? others : [...chosen, person]);
  }

  const footer = (
    <Button
      label={t('compose.hideFromCount', { count: chosen.length })}
      disabled={!chosen.length}
      onPress={() => onDone(chosen)}
    />
  );

  return (
    <Sheet visible title={t('compose.hideFrom')} footer={footer} onClose={onClose}>
      <Stack gap="sm" style={{ minHeight: height / 2 }}>
        <SearchField {...field} label={t('people.search')} placeholder={t('people.searchHint')} />
        <OfflineNotice message={t('people.searchOffline')} />
        <Row wrap gap="xs" style={{ minHeight: sizes.touch, alignContent: 'center' }}>
          {!chosen.length && (
            <Text variant="small" tone="muted">
              {t('compose.hideFromHint')}
            </Text>
          )}
          {chosen.map((person) => (
            <Chip
              key={person.id}
              icon={X}
              label={person.displayName}
              aria-label={t('compose.stopHiding', { name: person.displayName })}
              onPress={() => toggle(person)}
            />
          ))}
        </Row>
        <PeopleChoices
          query={query}
          chosen={chosen}
          limit={limits.hiddenFrom}
          onToggle={toggle}
          onSearch={restart}
        />
      </Stack>
    </Sheet>
  );
}
