import { reportCategory, type ReportCategory } from '@meanwhile/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FieldFrame } from '../../components/FieldFrame';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../theme/tokens';
import { BlockAuthorRow } from './BlockAuthorRow';
import { ReasonSheet } from './ReasonSheet';
import { reportsApi } from './reportsApi';
import type { Subject } from './subject';

const urgent: ReportCategory[] = ['violence', 'child_safety', 'self_harm'];

interface Props {
  subject: Subject;
  onClose(): void;
}

export function ReportSheet({ subject, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [report, { isSuccess }] = reportsApi.useReportMutation();
  const [category, setCategory] = useState<ReportCategory>();
  const [hasTried, setTried] = useState(false);

  async function send(reason: string): Promise<void> {
    setTried(true);
    if (category) await report({ subject, category, reason }).unwrap();
  }

  if (isSuccess && category) {
    return (
      <Sheet
        visible
        title={t('reports.thanksTitle')}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <Notice icon={ShieldCheck} message={t('reports.thanks')} />
        {urgent.includes(category) && <Notice tone="warning" message={t('reports.emergency')} />}
        <BlockAuthorRow author={subject.author} onBlocked={onClose} />
      </Sheet>
    );
  }

  return (
    <ReasonSheet
      title={t(`reports.title.${subject.kind}`)}
      message={t('reports.lead', { name: subject.author.displayName })}
      fieldLabel={t('reports.words')}
      confirmLabel={t('reports.send')}
      onConfirm={send}
      onClose={onClose}
    >
      <FieldFrame
        label={t('reports.question')}
        error={hasTried && !category ? t('reports.chooseOne') : undefined}
      >
        <Row
          wrap
          style={{ columnGap: spacing.sm }}
          role="radiogroup"
          aria-label={t('reports.question')}
        >
          {reportCategory.options.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`reports.categories.${option}`)}
              selected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </Row>
      </FieldFrame>
    </ReasonSheet>
  );
}
