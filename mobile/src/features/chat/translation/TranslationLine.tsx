import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../../api/useReason';
import { useAppDispatch, useAppSelector } from '../../../app/hooks';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { FailureLine } from '../thread/FailureLine';
import { translate, translations } from './translations';

interface Props {
  messageId: string;
  isMine: boolean;
}

/** Under a bubble, from the moment that its translation is asked for. */
export function TranslationLine({ messageId, isMine }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const reasonFor = useReason();
  const translation = useAppSelector((state) => translations.selectors.of(state, messageId));
  if (!translation) return null;

  const { status } = translation;
  if (status === 'failed') {
    return (
      <FailureLine
        isMine={isMine}
        message={t('chat.translation.failed', { reason: reasonFor(translation.failure) })}
        giveUp={{
          variant: 'secondary',
          label: t('chat.translation.dismiss'),
          onPress: () => dispatch(translations.actions.dismissed(messageId)),
        }}
        onRetry={() => dispatch(translate(messageId))}
      />
    );
  }

  const isPending = status === 'pending';
  const tone = isPending ? 'muted' : 'accent';
  return (
    <Tappable
      aria-live="polite"
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => dispatch(translations.actions.toggled(messageId))}
      style={[styles.line, isMine && styles.mine]}
    >
      <Icon icon={Languages} size="sm" tone={tone} />
      <Text variant="label" tone={tone}>
        {t(`chat.translation.${status}`)}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  line: {
    minHeight: sizes.touch,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  mine: { alignSelf: 'flex-end' },
}));
