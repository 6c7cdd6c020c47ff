import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../../api/OnlineButton';
import type { Action } from '../../../components/Button';
import { Button } from '../../../components/Button';
import { FormNotice } from '../../../components/FormNotice';
import { FormScreen } from '../../../components/FormScreen';
import { GlowingMark } from '../../../components/GlowingMark';
import { Header } from '../../../components/Header';
import { Stack } from '../../../components/Stack';
import { StepProgress } from '../../../components/StepProgress';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { makeStyles } from '../../../theme/makeStyles';
import { steps, type Step } from './steps';

const MARK_SIZE = 68;

interface Props {
  step: Step;
  action: Action & { loading?: boolean };
  otherAction?: Action;
  failure?: string;
  children: ReactNode;
}

export function StepScreen({ step, action, otherAction, failure, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const skip = (
    <Button
      compact
      variant="ghost"
      label={t('common.skip')}
      onPress={() => navigation.popTo('Tabs')}
      style={styles.skip}
    />
  );

  return (
    <FormScreen
      header={
        <Header onBack={navigation.goBack} actions={skip}>
          <StepProgress step={steps.indexOf(step) + 1} total={steps.length} />
        </Header>
      }
      footer={
        <>
          <FormNotice refusal={failure} />
          {otherAction && <Button {...otherAction} variant="secondary" />}
          <OnlineButton {...action} />
        </>
      }
    >
      <StepMark />
      <Stack gap="xs">
        <Text role="heading" variant="title" align="center">
          {t(`studio.setup.${step}.title`)}
        </Text>
        <Text variant="small" tone="muted" align="center" style={styles.lead}>
          {t(`studio.setup.${step}.lead`)}
        </Text>
      </Stack>
      {children}
    </FormScreen>
  );
}

export function StepMark(): ReactElement {
  return <GlowingMark size={MARK_SIZE} />;
}

const useStyles = makeStyles(({ spacing }) => ({
  skip: { marginRight: -spacing.md },
  lead: { alignSelf: 'center', maxWidth: 288 },
}));
