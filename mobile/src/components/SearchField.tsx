import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../theme/makeStyles';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Partial<TextFieldProps> {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = label ?? rest.placeholder ?? t('common.search');
  return (
    <TextField
      label={name}
      hideLabel
      placeholder={name}
      icon={Search}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        rest.value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            variant="ghost"
            onPress={() => rest.onChangeText('')}
            style={styles.clear}
          />
        )
      }
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({ clear: { marginRight: -spacing.md } }));
