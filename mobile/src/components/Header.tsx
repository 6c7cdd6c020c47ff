import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../theme/makeStyles';
import { FIXED_SHAPE_FONT_SCALE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  /** Large on a tab, and smaller beside a back button. */
  title?: string;
  onBack?(): void;
  actions?: ReactNode;
  /** Draws a hairline underneath. */
  divider?: boolean;
  /** Shown between the back button and the actions. */
  children?: ReactNode;
}

export function Header({ title, onBack, actions, divider, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm" gutter style={[styles.header, divider && styles.divider]}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          iconSize="lg"
          label={t('common.back')}
          variant="ghost"
          tone="default"
          onPress={onBack}
          style={styles.back}
        />
      )}
      <Stack grow>
        {title ? (
          <Text
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {children}
      </Stack>
      {actions}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  header: { minHeight: sizes.header, paddingVertical: spacing.sm },
  divider: { borderBottomWidth: sizes.hairline, borderBottomColor: colors.border },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
}));
