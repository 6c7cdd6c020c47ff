import type { Conversation } from '@meanwhile/contract';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { makeStyles } from '../../../theme/makeStyles';
import { CallButtons } from '../../calls/CallButtons';
import { PersonSheet } from './PersonSheet';

/** The buttons of a chat's header. */
export function ChatActions({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { peer } = conversation;
  return (
    <>
      <CallButtons person={peer} />
      <IconButton
        icon={EllipsisVertical}
        variant="ghost"
        label={t('chat.aboutPerson', { name: peer.displayName })}
        onPress={() => setIsOpen(true)}
        style={styles.options}
      />
      {isOpen && <PersonSheet conversation={conversation} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  options: { marginLeft: -spacing.sm, marginRight: -spacing.md },
}));
