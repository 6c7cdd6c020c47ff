import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../app/hooks';
import { CallProvider } from '../features/calls/CallProvider';
import { GiftCelebration } from '../features/gifts/GiftCelebration';
import { PushReceiver } from '../features/notifications/PushReceiver';
import { ReportProvider } from '../features/reports/ReportProvider';
import { banNotice } from '../features/session/banNotice';
import { selectMyId, selectWelcomeStep, welcomeMovedTo } from '../features/session/sessionSlice';
import { BannedScreen } from '../screens/onboarding/BannedScreen';
import { PhotoScreen } from '../screens/onboarding/PhotoScreen';
import { LinkOpener } from './LinkOpener';
import { MainStack } from './MainStack';
import { OnboardingStack } from './OnboardingStack';
import type { StackRoutes } from './routes';
import { useNavigationTheme } from './useNavigationTheme';
import { useWaitingLink } from './useWaitingLink';

const setupOverTabs: { routes: { name: keyof StackRoutes }[] } = {
  routes: [{ name: 'Tabs' }, { name: 'AgentSetup' }],
};

export function Navigation(): ReactElement {
  const dispatch = useAppDispatch();
  const myId = useAppSelector(selectMyId);
  const welcomeStep = useAppSelector(selectWelcomeStep);
  const banReason = useAppSelector(banNotice.selectors.reason);
  const link = useWaitingLink();
  const shared = { theme: useNavigationTheme(), documentTitle: { enabled: false } };

  if (banReason !== null) return <BannedScreen reason={banReason} />;

  if (!myId) {
    return (
      <NavigationContainer {...shared}>
        <OnboardingStack />
      </NavigationContainer>
    );
  }

  if (welcomeStep === 'photo') return <PhotoScreen />;

  return (
    <NavigationContainer
      key={myId}
      {...shared}
      initialState={welcomeStep === 'agentSetup' ? setupOverTabs : undefined}
      onReady={() => dispatch(welcomeMovedTo(null))}
    >
      <CallProvider>
        <ReportProvider>
          <MainStack />
        </ReportProvider>
        <GiftCelebration />
        <PushReceiver />
        {link.url ? <LinkOpener url={link.url} onOpened={link.clear} /> : null}
      </CallProvider>
    </NavigationContainer>
  );
}
