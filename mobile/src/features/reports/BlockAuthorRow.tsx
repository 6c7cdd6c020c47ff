import type { Person } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/useToast';
import { BlockRow } from '../people/BlockRow';
import { useBlockPerson } from '../people/useBlockPerson';

interface Props {
  author: Person;
  onBlocked(): void;
}

export function BlockAuthorRow({ author, onBlocked }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const name = author.displayName;
  const block = useBlockPerson(author.id, () => toast.show(t('reports.blocked', { name })));
  return (
    <BlockRow
      name={name}
      title={t('reports.block', { name })}
      block={block}
      onBlocked={onBlocked}
    />
  );
}
