import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { GlowingMark } from '../../components/GlowingMark';
import { Header } from '../../components/Header';
import { Stack } from '../../components/Stack';
import { StepProgress } from '../../components/StepProgress';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';

const signUpSteps = ['birthDate', 'name', 'photo'] as const;
const WIDEST = 420;

interface Props {
  title: string;
  lead: ReactNode;
  /** Stands above the card, in place of the mark alone. */
  hero?: ReactNode;
  step?: (typeof signUpSteps)[number];
  onBack?(): void;
  children: ReactNode;
}

export function OnboardingCard({ title, lead, hero, step, onBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const header = (step || onBack) && (
    <Header onBack={onBack}>
      {step && <StepProgress step={signUpSteps.indexOf(step) + 1} total={signUpSteps.length} />}
    </Header>
  );
  return (
    <FormScreen centered header={header}>
      <Stack gap="xl" style={styles.column}>
        {hero ?? <GlowingMark />}
        <Card gap="lg">
          <Stack gap="xs" style={styles.words}>
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            <Text variant="small" tone="muted" align="center">
              {lead}
            </Text>
          </Stack>
          <OfflineNotice message={t('onboarding.offline')} />
          {children}
        </Card>
      </Stack>
    </FormScreen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  column: { width: '100%', maxWidth: WIDEST, alignSelf: 'center', paddingVertical: spacing.lg },
  words: { paddingVertical: spacing.sm },
}));
