import type { KnowledgeItem } from '@meanwhile/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/useToday';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { formatDate } from '../../i18n/dates';
import { audienceIcons } from './icons';
import { hasEnded } from './measures';

export function ItemTags({ item: { audience, endsOn } }: { item: KnowledgeItem }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isEnded = hasEnded(endsOn, today);
  return (
    <Row wrap gap="sm">
      <Tag
        icon={audienceIcons[audience]}
        tone={audience === 'public' || isEnded ? 'muted' : 'accent'}
        label={t(`studio.audience.${audience}`)}
      />
      {endsOn !== null && (
        <Tag
          icon={isEnded ? CalendarOff : CalendarClock}
          tone={isEnded ? 'danger' : 'muted'}
          label={t(isEnded ? 'studio.end.ended' : 'studio.end.until', {
            date: formatDate(endsOn, today),
          })}
        />
      )}
    </Row>
  );
}
