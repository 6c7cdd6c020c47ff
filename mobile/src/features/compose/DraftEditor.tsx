import { isRefusalCode, limits, postText } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { PersonSummary } from '../people/PersonSummary';
import { useMe } from '../session/useMe';
import { AddMedia, type Picking } from './AddMedia';
import { Attachments } from './Attachments';
import { ReachControls } from './reach/ReachControls';
import { postDraft, selectPostDraft } from './state/postDraft';

const { edited } = postDraft.actions;

export function DraftEditor({
  isLocked,
  ...picking
}: Picking & { isLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const me = useMe();
  const { text, reach } = useAppSelector(selectPostDraft);
  const fault = postText.safeParse(text).error?.issues[0]?.message;

  return (
    <Stack gap="md" style={isLocked && styles.locked}>
      <PersonSummary person={me} />
      <TextField
        hideLabel
        multiline
        autoFocus
        minLines={5}
        maxLines={10}
        readOnly={isLocked}
        label={t('compose.text')}
        placeholder={t('compose.placeholder')}
        limit={limits.postLength}
        error={fault && t(`refusals.${isRefusalCode(fault) ? fault : 'invalid_value'}`)}
        value={text}
        onChangeText={(typed) => dispatch(edited({ text: typed }))}
      />
      <Attachments />
      <AddMedia {...picking} />
      <ReachControls value={reach} onChange={(chosen) => dispatch(edited({ reach: chosen }))} />
    </Stack>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
