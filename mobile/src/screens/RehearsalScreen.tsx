import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { Tag } from '../components/Tag';
import { Rehearsal } from '../features/rehearsal/Rehearsal';
import { WithAgent } from '../features/studio/WithAgent';
import type { ScreenProps } from '../navigation/routes';

export function RehearsalScreen({ navigation }: ScreenProps<'Rehearsal'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WithAgent>
      {(agent) => (
        <Screen>
          <Header
            title={t('rehearsal.title')}
            onBack={navigation.goBack}
            actions={<Tag icon={Lock} label={t('rehearsal.private')} />}
          />
          <Rehearsal agent={agent} />
        </Screen>
      )}
    </WithAgent>
  );
}
