import type { Call, Person } from '@meanwhile/contract';
import type { Failure } from '../../../api/failure';
import type { LiveStream } from '../../../device/calling';

const outcomes = [
  'ended',
  'declined',
  'busy',
  'missed',
  'unanswered',
  'elsewhere',
  'failed',
] as const;

export type Outcome = (typeof outcomes)[number];
export type Phase =
  'calling' | 'ringing' | 'incoming' | 'connecting' | 'connected' | 'reconnecting' | Outcome;

export interface Controls {
  isMuted: boolean;
  isCameraOn: boolean;
  isFrontCamera: boolean;
  isSpeakerOn: boolean;
}

/** All that the call screen draws. */
export interface CallView {
  person: Person;
  mode: Call['mode'];
  isCaller: boolean;
  phase: Phase;
  mine: Controls;
  theirs: Pick<Controls, 'isMuted' | 'isCameraOn'>;
  myStream?: LiveStream;
  theirStream?: LiveStream;
  /** By the phone's clock, like `endedAt`. */
  connectedAt?: number;
  endedAt?: number;
  failure?: Failure | 'noCapture';
}

export function firstView(person: Person, mode: Call['mode'], isCaller: boolean): CallView {
  const isVideo = mode === 'video';
  return {
    person,
    mode,
    isCaller,
    phase: isCaller ? 'calling' : 'incoming',
    mine: { isMuted: false, isCameraOn: isVideo, isFrontCamera: true, isSpeakerOn: isVideo },
    theirs: { isMuted: false, isCameraOn: isVideo },
  };
}

export function isOver({ phase }: CallView): boolean {
  return outcomes.some((outcome) => outcome === phase);
}

const lastingRefusals: Failure['code'][] = ['follow_to_call', 'blocked', 'not_found'];

export function offersAnotherTry(view: CallView): boolean {
  const { failure } = view;
  if (typeof failure === 'object' && lastingRefusals.includes(failure.code)) return false;
  return view.isCaller && isOver(view) && view.phase !== 'ended';
}
