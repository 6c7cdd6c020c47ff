import { callTimings, type Call, type CallSignal } from '@meanwhile/contract';
import { failedWith, toFailure } from '../../../api/failure';
import type { Services } from '../../../api/services';
import type { Calling, Capture } from '../../../device/calling';
import { isOver, type CallView, type Controls, type Outcome, type Phase } from './callView';
import { createMediaLink, type MediaLink } from './mediaLink';

export interface CallServices extends Pick<Services, 'http' | 'realtime'> {
  calling: Omit<Calling, 'StreamView'>;
}

const SLACK_MS = 5000;

/** The server ends calls. These are for a phone that cannot hear it, or finds no route. */
const patience: Partial<Record<Phase, [ms: number, then: Outcome]>> = {
  ringing: [callTimings.ringMs + SLACK_MS, 'unanswered'],
  incoming: [callTimings.ringMs + SLACK_MS, 'missed'],
  connecting: [callTimings.graceMs * 2, 'failed'],
  reconnecting: [callTimings.graceMs + SLACK_MS, 'failed'],
};

/** One call on this phone, from its first ring to its end. */
export class CallSession {
  callId?: string;
  view: CallView;
  private readonly services: CallServices;
  private readonly onChange: () => void;
  private capture?: Capture;
  private link?: MediaLink;
  private stopRinging?: () => void;
  private deadline?: ReturnType<typeof setTimeout>;

  constructor(services: CallServices, view: CallView, onChange: () => void) {
    this.services = services;
    this.view = view;
    this.onChange = onChange;
  }

  async place(): Promise<void> {
    const { realtime } = this.services;
    const { person, mode } = this.view;
    if (!(await this.startCapture())) return;
    try {
      const { call } = await realtime.request('call:invite', { calleeId: person.id, mode });
      this.callId = call.id;
      if (isOver(this.view)) realtime.notify('call:end', { callId: call.id });
      else this.enter('ringing');
    } catch (error) {
      this.finish(failedWith(error, 'busy') ? 'busy' : 'failed', toFailure(error));
    }
  }

  ring(callId: string): void {
    this.callId = callId;
    this.enter('incoming');
  }

  async accept(): Promise<void> {
    if (!this.callId || this.view.phase !== 'incoming') return;
    this.enter('connecting');
    if (!(await this.startCapture())) return;
    try {
      // Opened first, since the caller's offer may overtake the acknowledgement.
      this.openLink();
      await this.services.realtime.request('call:accept', { callId: this.callId });
    } catch (error) {
      this.finish(failedWith(error, 'not_ringing') ? 'ended' : 'failed', toFailure(error));
    }
  }

  hangUp(outcome: Outcome = 'ended', failure?: CallView['failure']): void {
    if (this.callId && !isOver(this.view)) {
      // Declining cannot cut off another of this person's phones that has answered meanwhile.
      const hasJoined = this.view.isCaller || this.link;
      this.services.realtime.notify(hasJoined ? 'call:end' : 'call:decline', {
        callId: this.callId,
      });
    }
    this.finish(outcome, failure);
  }

  /** Takes the server's word on where the call stands. */
  follow({ state }: Call): void {
    const { isCaller, phase } = this.view;
    if (state === 'ringing') return;
    if (state !== 'active')
      return this.finish(state === 'missed' && isCaller ? 'unanswered' : state);
    if (!isCaller) return this.finish('elsewhere');
    if (phase !== 'ringing') return;
    this.enter('connecting');
    this.openLink();
    this.link?.connect();
  }

  receive(signal: CallSignal): void {
    this.link?.receive(signal);
  }

  async rejoin(): Promise<void> {
    if (!this.callId || !this.capture) return;
    try {
      const { call } = await this.services.realtime.request('call:rejoin', { callId: this.callId });
      if (call.state === 'active' && this.link) this.link.connect();
      else this.follow(call);
    } catch (error) {
      if (!failedWith(error, 'unreachable')) this.finish('failed', toFailure(error));
    }
  }

  toggle(control: Exclude<keyof Controls, 'isFrontCamera'>): void {
    const mine = { ...this.view.mine, [control]: !this.view.mine[control] };
    this.show({ mine });
    if (control === 'isSpeakerOn') return this.services.calling.setSpeaker(mine.isSpeakerOn);
    for (const track of this.capture?.stream.getAudioTracks() ?? []) track.enabled = !mine.isMuted;
    for (const track of this.capture?.stream.getVideoTracks() ?? [])
      track.enabled = mine.isCameraOn;
    this.link?.shareStatus();
  }

  /** Rejects on a phone that has no other camera. */
  async flipCamera(): Promise<void> {
    const isFrontCamera = !this.view.mine.isFrontCamera;
    const [camera] = this.capture?.stream.getVideoTracks() ?? [];
    await camera?.applyConstraints({ facingMode: isFrontCamera ? 'user' : 'environment' });
    this.show({ mine: { ...this.view.mine, isFrontCamera } });
  }

  private async startCapture(): Promise<boolean> {
    const capture = await this.services.calling
      .capture(this.view.mode)
      .catch(() => this.hangUp('failed', 'noCapture'));
    if (!capture) return false;
    if (isOver(this.view)) {
      capture.release();
      return false;
    }
    this.capture = capture;
    this.show({ myStream: capture.stream });
    return true;
  }

  private openLink(): void {
    if (!this.callId || !this.capture) return;
    this.link = createMediaLink({
      ...this.services,
      callId: this.callId,
      isCaller: this.view.isCaller,
      capture: this.capture,
      myStatus: () => this.view.mine,
      onStatus: (theirs) => this.show({ theirs }),
      onStream: (theirStream) => this.show({ theirStream }),
      onBroken: (error) => this.hangUp('failed', toFailure(error)),
      onState: (state) => {
        const { phase, connectedAt = Date.now() } = this.view;
        if (state === 'connected') this.enter('connected', { connectedAt });
        else if (phase === 'connected') this.enter('reconnecting');
      },
    });
  }

  private finish(outcome: Outcome, failure?: CallView['failure']): void {
    this.enter(outcome, {
      failure,
      endedAt: Date.now(),
      myStream: undefined,
      theirStream: undefined,
    });
    this.link?.close();
    this.capture?.release();
    this.link = this.capture = undefined;
  }

  private enter(phase: Phase, changes?: Partial<CallView>): void {
    if (isOver(this.view)) return;
    clearTimeout(this.deadline);
    const wait = patience[phase];
    if (wait) this.deadline = setTimeout(() => this.hangUp(wait[1]), wait[0]);

    this.stopRinging?.();
    const rings = phase === 'ringing' || phase === 'incoming';
    const direction = this.view.isCaller ? 'outgoing' : 'incoming';
    this.stopRinging = rings ? this.services.calling.ring(direction) : undefined;
    this.show({ ...changes, phase });
  }

  private show(changes: Partial<CallView>): void {
    this.view = { ...this.view, ...changes };
    this.onChange();
  }
}
