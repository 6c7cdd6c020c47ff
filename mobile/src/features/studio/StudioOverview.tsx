import type { Agent } from '@meanwhile/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Quote from 'lucide-react-native/icons/quote';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import { MarkIcon } from '../../components/MarkIcon';
import { NavRow } from '../../components/NavRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useKnowledgeSummary } from '../knowledge/useKnowledgeSummary';
import { SelfStatusCard } from '../self/SelfStatusCard';
import { SuspensionNotice } from '../self/SuspensionNotice';
import { AutonomyEditor } from './AutonomyEditor';
import { HubRows } from './HubRows';
import { TopicsRow } from './TopicsRow';
import { useAutonomy } from './useAutonomy';

export function StudioOverview({ agent }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const autonomy = useAutonomy(agent);
  const knowledge = useKnowledgeSummary();

  return (
    <FormScreen gap="sm" header={<Header title={t('studio.title')} onBack={navigation.goBack} />}>
      <OfflineNotice message={t('studio.offline')} />
      <SelfStatusCard agent={agent} />
      {agent.state === 'suspended' && <SuspensionNotice agent={agent} />}
      <NavRow
        icon={MarkIcon}
        tone="self"
        title={t('rehearsal.title')}
        subtitle={t('rehearsal.subtitle')}
        onPress={() => navigation.navigate('Rehearsal')}
      />
      <SectionTitle title={t('studio.sections.character')} />
      <NavRow
        icon={Smile}
        title={t('studio.identity.title')}
        subtitle={agent.name}
        onPress={() => navigation.navigate('StudioIdentity')}
      />
      <NavRow
        icon={Quote}
        title={t('studio.tone.title')}
        subtitle={t('studio.tone.count', { count: agent.toneSamples.length })}
        onPress={() => navigation.navigate('StudioTone')}
      />
      <NavRow
        icon={BookOpen}
        title={t('studio.knowledge.title')}
        subtitle={knowledge}
        onPress={() => navigation.navigate('StudioKnowledge')}
      />
      <TopicsRow topics={agent.avoidTopics} />
      <SectionTitle title={t('studio.sections.autonomy')} />
      <AutonomyEditor autonomy={autonomy} />
      <HubRows agent={agent} />
    </FormScreen>
  );
}
