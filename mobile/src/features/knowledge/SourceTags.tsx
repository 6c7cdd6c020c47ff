import type { Source } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { kindIcons } from './icons';

export function SourceTags({ sources }: { sources: Source[] }): ReactElement | null {
  const { t } = useTranslation();
  if (!sources.length) return null;
  return (
    <Row wrap gap="sm" role="group" aria-label={t('self.activity.sources')}>
      {sources.map(({ id, kind, title }) => (
        <Tag key={id} icon={kindIcons[kind]} label={title} />
      ))}
    </Row>
  );
}
