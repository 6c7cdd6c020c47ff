import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Tappable } from '../../../components/Tappable';
import { useAgo } from '../../../i18n/useAgo';
import { makeStyles } from '../../../theme/makeStyles';
import { sizes } from '../../../theme/tokens';
import { useIsNarrow } from '../../../theme/useIsNarrow';
import { useOpenProfile } from '../../profile/useOpenProfile';
import { EntryOutcome } from './EntryOutcome';
import { EntryQuestion } from './EntryQuestion';
import { EntryTitle } from './EntryTitle';
import { TakeoverButton } from './TakeoverButton';
import type { ThreadEntry } from './threadEntry';
import { useOpenThread } from './useOpenThread';

interface Props {
  entry: ThreadEntry;
  onOptions(): void;
  onTeach(): void;
}

export function EntryCard({ entry, onOptions, onTeach }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const open = useOpenThread(entry);
  const openProfile = useOpenProfile();
  const isNarrow = useIsNarrow();
  const ago = useAgo(entry.createdAt);
  const { displayName: name, avatarUrl } = entry.person;
  const attached = entry.attachments.map((kind) => t(`self.activity.attachments.${kind}`));
  const flag = entry.needsYou ? (
    <Tag tone="warning" label={t('common.needsYou')} />
  ) : (
    entry.takenOver && <Tag tone="accent" label={t('chat.list.takenOver')} />
  );

  return (
    <Card role="article" gap="sm">
      <Row>
        <Tappable
          aria-label={t('profile.open', { name })}
          onPress={() => openProfile(entry.person.id)}
          style={styles.person}
        >
          <Avatar name={name} url={avatarUrl} size="sm" />
          <EntryTitle entry={entry} />
        </Tappable>
        {!isNarrow && flag}
        <IconButton
          icon={Ellipsis}
          variant="ghost"
          label={t(`self.activity.options.${entry.trigger}`, { name })}
          onPress={onOptions}
          style={styles.options}
        />
      </Row>
      {isNarrow && flag}
      <Tappable
        aria-label={t(`self.activity.openThread.${entry.trigger}`, { name, ago })}
        accessibilityHint={[...attached, entry.question].join('. ')}
        onPress={open}
        style={styles.question}
      >
        <EntryQuestion entry={entry} />
      </Tappable>
      <EntryOutcome entry={entry} />
      {entry.isTaught && <Tag tone="accent" icon={GraduationCap} label={t('self.entry.taught')} />}
      {entry.needsYou && (
        <Row gap="sm" style={styles.actions}>
          <TakeoverButton entry={entry} />
          {!entry.isTaught && (
            <Button
              grow
              compact
              variant="secondary"
              icon={GraduationCap}
              label={t('self.entry.teach')}
              onPress={onTeach}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  person: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: spacing.sm,
  },
  question: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  options: { marginRight: -spacing.md },
  actions: { marginTop: spacing.xs },
}));
