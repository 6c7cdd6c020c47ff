import { audience as audiences, type Audience, type Person } from '@meanwhile/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { NavRow } from '../../../components/NavRow';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { audienceIcons } from '../../knowledge/icons';
import { HideFromSheet } from './HideFromSheet';
import type { Reach } from './reach';

interface Props {
  value: Reach;
  onChange(value: Reach): void;
}

export function AudienceRow({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'audience' | 'people'>();
  const [firstHidden, ...otherHidden] = value.hiddenFrom;
  const exceptions =
    firstHidden &&
    t('compose.everyoneBut', { name: firstHidden.displayName, count: otherHidden.length });

  function open(): void {
    Keyboard.dismiss();
    setSheet('audience');
  }

  function choose(audience: Audience, hiddenFrom: Person[] = []): void {
    onChange({ ...value, audience, hiddenFrom });
    setSheet(undefined);
  }

  return (
    <>
      <NavRow
        icon={exceptions ? EyeOff : audienceIcons[value.audience]}
        tone="accent"
        title={t('compose.whoSees')}
        subtitle={exceptions ?? t(`compose.audience.${value.audience}`)}
        onPress={open}
      />
      <Sheet
        visible={Boolean(sheet)}
        title={t('compose.whoSees')}
        onClose={() => setSheet(undefined)}
      >
        {audiences.options.map((audience) => (
          <SheetRow
            key={audience}
            icon={audienceIcons[audience]}
            title={t(`compose.audience.${audience}`)}
            subtitle={t(`compose.audienceHint.${audience}`)}
            selected={!exceptions && audience === value.audience}
            onPress={() => choose(audience)}
          />
        ))}
        <SheetRow
          icon={EyeOff}
          title={t('compose.hideFrom')}
          subtitle={exceptions ?? t('compose.hideFromHint')}
          selected={Boolean(exceptions)}
          onPress={() => setSheet('people')}
        />
        {sheet === 'people' && (
          <HideFromSheet
            initial={value.hiddenFrom}
            onDone={(people) => choose('public', people)}
            onClose={() => setSheet('audience')}
          />
        )}
      </Sheet>
    </>
  );
}
