import { audience, type Agent, type Audience } from '@meanwhile/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Notice } from '../../components/Notice';
import { Segmented } from '../../components/Segmented';
import { Stack } from '../../components/Stack';
import { makeStyles } from '../../theme/makeStyles';
import { RehearsalChat } from './RehearsalChat';

const roles = audience.options;

export function Rehearsal({ agent }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [as, setAs] = useState<Audience>('public');
  const options = roles.map((value) => ({ value, label: t(`rehearsal.roles.${value}.name`) }));
  const isAnswered = roles.indexOf(as) >= roles.indexOf(agent.answers);

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <Stack gutter gap="sm" style={styles.roles}>
        <Segmented<Audience>
          label={t('rehearsal.writeAs')}
          options={options}
          value={as}
          onChange={setAs}
        />
        {!isAnswered && (
          <Notice
            message={t('rehearsal.notAnswered', {
              audience: t(`studio.audience.${agent.answers}`),
            })}
          />
        )}
      </Stack>
      {/* Each role starts afresh, or a stranger's thread would hold what a close friend was told. */}
      <RehearsalChat key={as} as={as} />
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  fill: { flex: 1 },
  roles: {
    paddingBottom: spacing.md,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
  },
}));
