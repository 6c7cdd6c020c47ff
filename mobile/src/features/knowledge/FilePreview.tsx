import { limits } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/FieldFrame';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';

export function FilePreview({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCut = text.length >= limits.filePreviewLength;
  return (
    <Stack style={styles.preview}>
      <FieldFrame
        label={t('studio.file.preview')}
        hint={t(isCut ? 'studio.file.previewCut' : 'studio.file.previewWhole')}
      >
        <Stack style={styles.page}>
          <Text variant="small">{text.slice(0, limits.filePreviewLength)}</Text>
        </Stack>
      </FieldFrame>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  preview: { marginTop: spacing.sm },
  page: { padding: spacing.lg, borderRadius: radius.row, backgroundColor: colors.raised },
}));
