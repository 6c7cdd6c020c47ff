import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetRow } from '../../components/SheetRow';
import type { Subject } from './subject';
import { useReporting } from './useReporting';

interface Props {
  subject: Subject;
  subtitle?: string;
  /** Closes the menu that holds the row. */
  onChosen(): void;
}

export function ReportRow({ subject, subtitle, onChosen }: Props): ReactElement {
  const { t } = useTranslation();
  const { report } = useReporting();
  return (
    <SheetRow
      icon={Flag}
      tone="danger"
      title={t(`reports.title.${subject.kind}`)}
      subtitle={subtitle}
      onPress={() => {
        onChosen();
        report(subject);
      }}
    />
  );
}
