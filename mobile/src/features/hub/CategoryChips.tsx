import { hubCategory, type HubCategory } from '@meanwhile/contract';
import { ScrollView } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { makeStyles } from '../../theme/makeStyles';

interface Props {
  /** Left out for all of them. */
  value?: HubCategory;
  onChange(category?: HubCategory): void;
}

export function CategoryChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('hub.category')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...hubCategory.options].map((category) => (
        <Chip
          key={category ?? 'all'}
          compact
          role="radio"
          label={t(`hub.categories.${category ?? 'all'}`)}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
}));
