import type { Agent } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/FieldFrame';
import { Notice } from '../../components/Notice';
import { ContactRow } from '../settings/ContactRow';

export function SuspensionNotice({ agent }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {agent.suspensionReason ? (
        <FieldFrame label={t('moderation.banned.reason')}>
          <Notice tone="danger" message={agent.suspensionReason} />
        </FieldFrame>
      ) : null}
      <ContactRow title={t('moderation.appealSuspension')} />
    </>
  );
}
