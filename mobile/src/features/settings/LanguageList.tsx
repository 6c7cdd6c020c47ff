import Languages from 'lucide-react-native/icons/languages';
import { useOptimistic, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { useAppDispatch } from '../../app/hooks';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Stack';
import { useToast } from '../../components/useToast';
import { updateMe } from '../session/sessionThunks';
import { useMe } from '../session/useMe';
import { LanguageRow } from './LanguageRow';
import { findLanguages, listedLanguage, type Language } from './languages';

export function LanguageList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const reasonFor = useReason();
  const [chosen, showAs] = useOptimistic(listedLanguage(useMe().language));
  const [isSaving, startSaving] = useTransition();
  const found = findLanguages(query, (language) => t(`settings.language.names.${language}`));

  function choose(language: Language): void {
    if (isSaving) return;
    startSaving(async () => {
      showAs(language);
      await dispatch(updateMe({ language })).catch((error) => toast.error(reasonFor(error)));
    });
  }

  if (found.length === 0) {
    return (
      <EmptyState
        icon={Languages}
        title={t('settings.language.noMatchTitle')}
        message={t('settings.language.noMatch')}
      />
    );
  }
  return (
    <Stack role="radiogroup" aria-label={t('settings.language.title')} gap="sm">
      {found.map((language) => (
        <LanguageRow
          key={language}
          language={language}
          selected={language === chosen}
          onPress={() => choose(language)}
        />
      ))}
    </Stack>
  );
}
