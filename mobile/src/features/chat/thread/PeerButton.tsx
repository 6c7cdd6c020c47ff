import type { Conversation } from '@meanwhile/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../../components/IconDisc';
import { Stack } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { makeStyles } from '../../../theme/makeStyles';
import { PersonSummary } from '../../people/PersonSummary';
import { useIsFollowing } from '../../people/useIsFollowing';
import { PersonSheet } from './PersonSheet';

/** Who the chat is with, in its header. */
export function PeerButton({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { peer } = conversation;
  // The call buttons take the place of the dots, which leaves room for the name.
  const hasCallButtons = useIsFollowing(peer.id);
  return (
    <>
      <Tappable
        aria-label={t('chat.aboutPerson', { name: peer.displayName })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Stack grow>
          <PersonSummary person={peer} />
        </Stack>
        {!hasCallButtons && <IconDisc icon={Ellipsis} />}
      </Tappable>
      {isOpen && <PersonSheet conversation={conversation} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
