import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KnowledgeEditor } from '../../knowledge/KnowledgeEditor';
import type { StepProps } from './steps';
import { StepScreen } from './StepScreen';

export function KnowledgeStep({ onDone }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StepScreen step="knowledge" action={{ label: t('common.continue'), onPress: onDone }}>
      <KnowledgeEditor />
    </StepScreen>
  );
}
