import type { Texts } from '../en';
import { agentChat } from './agentChat';
import { calls } from './calls';
import { camera } from './camera';
import { chat } from './chat';
import { common } from './common';
import { compose } from './compose';
import { dates } from './dates';
import { device } from './device';
import { earnings } from './earnings';
import { failures } from './failures';
import { gifts } from './gifts';
import { hub } from './hub';
import { media } from './media';
import { moderation } from './moderation';
import { moments } from './moments';
import { momentCreator } from './momentCreator';
import { music } from './music';
import { notifications } from './notifications';
import { numbers } from './numbers';
import { onboarding } from './onboarding';
import { people } from './people';
import { permissions } from './permissions';
import { posts } from './posts';
import { profile } from './profile';
import { refusals } from './refusals';
import { rehearsal } from './rehearsal';
import { reports } from './reports';
import { self } from './self';
import { settings } from './settings';
import { stories } from './stories';
import { studio } from './studio';
import { tabs } from './tabs';
import { voice } from './voice';
import { wallet } from './wallet';

export const es: Texts = {
  agentChat,
  calls,
  camera,
  chat,
  common,
  compose,
  dates,
  device,
  earnings,
  failures,
  gifts,
  hub,
  media,
  moderation,
  moments,
  momentCreator,
  music,
  notifications,
  numbers,
  onboarding,
  people,
  permissions,
  posts,
  profile,
  rehearsal,
  reports,
  self,
  settings,
  stories,
  studio,
  tabs,
  voice,
  wallet,
  refusals,
};
