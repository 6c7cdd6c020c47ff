import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { RowSummary } from '../../../components/RowSummary';
import { Stack } from '../../../components/Stack';
import { makeStyles } from '../../../theme/makeStyles';

interface Props {
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
}

/** A row of choices under the stage. Unlike a sheet, it leaves the Moment in full view. */
export function Tray({ title, subtitle, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <Row gap="sm">
        <RowSummary title={title} subtitle={subtitle} />
        <Button compact variant="secondary" label={t('common.done')} onPress={onClose} />
      </Row>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={title}
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.choices}
      >
        {children}
      </ScrollView>
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  scroller: { marginHorizontal: -spacing.gutter },
  choices: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
