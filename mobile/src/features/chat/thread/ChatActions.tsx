import type { Conversation } from '@meanwhile/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButtons } from '../../calls/CallButtons';
import { OptionsButton } from './OptionsButton';
import { PersonSheet } from './PersonSheet';

/** The buttons of a chat's header. */
export function ChatActions({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { peer } = conversation;
  return (
    <>
      <CallButtons person={peer} />
      <OptionsButton
        label={t('chat.aboutPerson', { name: peer.displayName })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PersonSheet conversation={conversation} onClose={() => setIsOpen(false)} />}
    </>
  );
}
