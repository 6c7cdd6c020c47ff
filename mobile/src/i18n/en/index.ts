import { refusalMessages } from '@meanwhile/contract';
import { chat } from './chat';
import { common } from './common';
import { dates } from './dates';
import { device } from './device';
import { onboarding } from './onboarding';
import { people } from './people';
import { self } from './self';
import { studio } from './studio';

export const en = {
  chat,
  common,
  dates,
  device,
  onboarding,
  people,
  self,
  studio,
  refusals: refusalMessages,
};
