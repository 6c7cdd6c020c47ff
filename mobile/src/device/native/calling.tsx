import type { ReactElement } from 'react';
import { Platform, StyleSheet, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { PERMISSIONS, request } from 'react-native-permissions';
import { mediaDevices, RTCPeerConnection, RTCView, type MediaStream } from 'react-native-webrtc';
import type { Calling, Peer, PeerObserver, StreamViewProps } from '../calling';
import ongoingCall from './specs/NativeOngoingCallAndroid';

const VIBRATION_PATTERN_MS = [0, 800, 1200];
const UNTIL_STOPPED = -1;
const ANDROID_12 = 31;
/** The library documents null for this, but its types leave it out. */
const USUAL_ROUTE = null as unknown as boolean;

let isVideoCall = false;

/** InCallManager looks for Bluetooth headsets only if this is granted before it starts. */
async function askToUseHeadsets(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12) {
    await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
  }
}

function createPeer(stream: MediaStream, observer: PeerObserver): Peer {
  const peer = new RTCPeerConnection({});
  for (const track of stream.getTracks()) peer.addTrack(track, stream);
  peer.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) observer.onCandidate(candidate);
  });
  peer.addEventListener('track', ({ streams }) => streams.forEach(observer.onStream));
  peer.addEventListener('connectionstatechange', () => observer.onState(peer.connectionState));
  return peer;
}

function StreamView({ stream, isMirrored, isOnTop }: StreamViewProps): ReactElement {
  return (
    <RTCView
      streamURL={(stream as MediaStream).toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOnTop ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const calling: Calling = {
  async capture(mode) {
    await askToUseHeadsets();
    isVideoCall = mode === 'video';
    const video = isVideoCall && { facingMode: 'user' };
    const stream = await mediaDevices.getUserMedia({ audio: true, video });
    InCallManager.start({ media: video ? 'video' : 'audio' });
    ongoingCall?.start();
    return {
      stream,
      createPeer: (observer) => createPeer(stream, observer),
      release() {
        for (const track of stream.getTracks()) track.stop();
        stream.release();
        InCallManager.stop();
        ongoingCall?.stop();
      },
    };
  },

  ring(direction) {
    if (direction === 'outgoing') {
      InCallManager.startRingback('_DTMF_');
      return () => InCallManager.stopRingback();
    }
    // The library's own vibration does not repeat.
    InCallManager.startRingtone('_DEFAULT_', 0, 'default', UNTIL_STOPPED);
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => {
      InCallManager.stopRingtone();
      Vibration.cancel();
    };
  },

  setSpeaker(isOn) {
    // Android takes "off" for the earpiece: it skips a Bluetooth headset, and fails with a wired one.
    if (!isOn) InCallManager.setForceSpeakerphoneOn(USUAL_ROUTE);
    // With no headset, a video call's usual route is the speaker.
    if (isOn || isVideoCall) InCallManager.setForceSpeakerphoneOn(isOn);
  },

  StreamView,
};
