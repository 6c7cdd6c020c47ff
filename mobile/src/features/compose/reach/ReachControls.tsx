import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/Stack';
import { ToggleCard } from '../../../components/ToggleCard';
import { useIsAdult } from '../../session/useIsAdult';
import { AudienceRow } from './AudienceRow';
import type { Reach } from './reach';

interface Props {
  value: Reach;
  onChange(value: Reach): void;
}

/** The audience and, for an adult, the age restriction. */
export function ReachControls({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isAdult = useIsAdult();
  return (
    <Stack gap="sm">
      <AudienceRow value={value} onChange={onChange} />
      {isAdult && (
        <ToggleCard
          compact
          tone="accent"
          icon={ShieldAlert}
          title={t('compose.ageRestricted')}
          subtitle={t('compose.ageRestrictedHint')}
          value={value.ageRestricted}
          onValueChange={(ageRestricted) => onChange({ ...value, ageRestricted })}
        />
      )}
    </Stack>
  );
}
