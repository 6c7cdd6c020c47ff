import type { Post } from '@meanwhile/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { OfflineNotice } from '../../../api/OfflineNotice';
import { Dock } from '../../../components/Dock';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { useReplyDraft } from './useReplyDraft';

const MAX_LINES = 5;

interface Props {
  ref: Ref<TextInput>;
  postId: string;
  onSent(reply: Post): void;
}

export function ReplyComposer({ ref, postId, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, answering, problem, canSend, isSending, change, send } = useReplyDraft(
    postId,
    onSent,
  );
  return (
    <Dock>
      <OfflineNotice message={t('posts.replies.offline')} />
      {problem ? <Notice tone="danger" message={problem} /> : null}
      <Stack style={styles.composer}>
        {answering && (
          <Row justify="space-between">
            <Text variant="label" tone="accent" numberOfLines={1}>
              {t('posts.replies.answering', { name: answering.author.displayName })}
            </Text>
            <IconButton
              icon={X}
              variant="ghost"
              label={t('posts.replies.stopAnswering')}
              onPress={() => change({ replyToId: postId })}
            />
          </Row>
        )}
        <Row gap="sm" align="flex-end">
          <Input
            ref={ref}
            multiline
            maxLines={MAX_LINES}
            aria-label={t('posts.replies.field')}
            placeholder={t('posts.replies.field')}
            value={text}
            readOnly={isSending}
            onChangeText={(typed) => change({ text: typed })}
          />
          <IconButton
            icon={ArrowUp}
            variant="primary"
            label={t('posts.replies.send')}
            disabled={!canSend}
            onPress={send}
          />
        </Row>
      </Stack>
    </Dock>
  );
}

const useStyles = makeStyles(({ colors, floatingShadow, radius, sizes, spacing }) => ({
  composer: {
    padding: spacing.xs + spacing.xxs,
    paddingLeft: spacing.lg + spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.floating,
    boxShadow: floatingShadow,
  },
}));
