import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Android's foreground service for a call. iOS needs only its `audio` background mode. */
export interface Spec extends TurboModule {
  start(): void;
  stop(): void;
}

export default TurboModuleRegistry.get<Spec>('OngoingCallAndroid');
