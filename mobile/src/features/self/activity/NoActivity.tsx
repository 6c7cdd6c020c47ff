import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { MarkIcon } from '../../../components/MarkIcon';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function NoActivity({ isDraft }: { isDraft: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={MarkIcon}
      tone="self"
      title={t(isDraft ? 'self.activity.draftTitle' : 'self.activity.emptyTitle')}
      message={t(isDraft ? 'self.activity.draft' : 'self.activity.empty')}
      action={{
        label: t(isDraft ? 'self.activity.setUp' : 'self.activity.teachMore'),
        onPress: () => navigation.navigate(isDraft ? 'AgentSetup' : 'StudioKnowledge'),
      }}
    />
  );
}
