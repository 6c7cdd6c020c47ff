import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { makeStyles } from '../../../theme/makeStyles';

export function UnreadDivider(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="heading" gap="sm" style={styles.divider}>
      <View style={styles.line} />
      <Tag tone="accent" label={t('chat.history.unread')} />
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  divider: { paddingBottom: spacing.md },
  line: { flex: 1, height: sizes.hairline, backgroundColor: colors.halo },
}));
