import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { appearanceChosen, selectAppearance } from '../../app/preferencesSlice';
import { FieldFrame } from '../../components/FieldFrame';
import { Segmented } from '../../components/Segmented';

const appearances = ['dark', 'light', 'system'] as const;

export function AppearanceChoice(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const label = t('onboarding.account.appearance');
  return (
    <FieldFrame label={label}>
      <Segmented
        label={label}
        options={appearances.map((value) => ({ value, label: t(`onboarding.account.${value}`) }))}
        value={appearance}
        onChange={(value) => dispatch(appearanceChosen(value))}
      />
    </FieldFrame>
  );
}
