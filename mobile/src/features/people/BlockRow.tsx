import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SheetRow } from '../../components/SheetRow';
import type { Block } from './useBlockPerson';

interface Props {
  name: string;
  title?: string;
  block: Block;
  onBlocked(): void;
}

/** A row of a sheet that asks before it blocks. */
export function BlockRow({ name, title, block, onBlocked }: Props): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);

  async function confirm(): Promise<void> {
    if (await block.setBlocked(true)) onBlocked();
  }

  return (
    <>
      <SheetRow
        icon={Ban}
        tone="danger"
        title={title ?? t('people.block')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        danger
        title={t('people.blockTitle', { name })}
        message={t('people.blockMessage')}
        confirmLabel={t('people.block')}
        loading={block.isPending}
        error={block.failure}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
