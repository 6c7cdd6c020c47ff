import type { ReactElement } from 'react';
import { makeStyles } from '../theme/makeStyles';
import { Button, type Action } from './Button';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  action?: Action;
}

export function SectionTitle({ title, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row justify="space-between" style={styles.row}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="ghost" compact style={styles.action} />}
    </Row>
  );
}

const useStyles = makeStyles(({ fonts, spacing }) => ({
  row: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  title: { fontFamily: fonts.extraBold },
  action: { marginVertical: -spacing.sm, marginRight: -spacing.lg },
}));
