import type { Call, IceServer } from '@meanwhile/contract';
import type { ComponentType } from 'react';

export interface MediaTrack {
  enabled: boolean;
  applyConstraints(constraints: { facingMode: string }): Promise<void>;
}

export interface LiveStream {
  getAudioTracks(): MediaTrack[];
  getVideoTracks(): MediaTrack[];
}

export interface IceCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

/** The part of WebRTC's `RTCPeerConnection` that a call uses. */
export interface Peer {
  setConfiguration(configuration: { iceServers: IceServer[] }): void;
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  setRemoteDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  close(): void;
}

export interface PeerObserver {
  onCandidate(candidate: IceCandidate): void;
  onStream(stream: LiveStream): void;
  onState(state: 'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed'): void;
}

/** The microphone, and for video the camera, while they are on. */
export interface Capture {
  stream: LiveStream;
  /** A connection that sends this capture and plays the sound that comes back. */
  createPeer(observer: PeerObserver): Peer;
  release(): void;
}

/** Fills its parent with the picture. */
export interface StreamViewProps {
  stream: LiveStream;
  isMirrored?: boolean;
  /** Lies over another stream. */
  isOnTop?: boolean;
}

export interface Calling {
  /** Also takes over the phone's sound, until the capture is released. */
  capture(mode: Call['mode']): Promise<Capture>;
  /** The ringtone with vibration, or the tone that a caller hears. Returns a function that stops it. */
  ring(direction: 'incoming' | 'outgoing'): () => void;
  setSpeaker(isOn: boolean): void;
  StreamView: ComponentType<StreamViewProps>;
}
