import { audience, type Audience } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../components/Segmented';

interface Props {
  label: string;
  value: Audience;
  onChange(value: Audience): void;
}

export function AudiencePicker(props: Props): ReactElement {
  const { t } = useTranslation();
  const options = audience.options.map((value) => ({
    value,
    label: t(`studio.audience.${value}`),
  }));
  return <Segmented {...props} options={options} />;
}
