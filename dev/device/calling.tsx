import type { Calling, StreamViewProps } from '@meanwhile/mobile/src/device/calling';
import { useEffect, useRef, type ReactElement } from 'react';

const EARPIECE_VOLUME = 0.3;

const loudspeaker = Object.assign(new Audio(), { autoplay: true });

function StreamView({ stream, isMirrored }: StreamViewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream as MediaStream;
  }, [stream]);
  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

export const calling: Calling = {
  async capture(mode) {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: true,
      video: mode === 'video',
    });
    calling.setSpeaker(mode === 'video');
    return {
      stream,
      createPeer(observer) {
        const peer = new RTCPeerConnection();
        for (const track of stream.getTracks()) peer.addTrack(track, stream);
        peer.onicecandidate = ({ candidate }) => candidate && observer.onCandidate(candidate);
        peer.onconnectionstatechange = () => observer.onState(peer.connectionState);
        peer.ontrack = ({ streams: [theirs] }) => {
          if (!theirs) return;
          loudspeaker.srcObject = theirs;
          observer.onStream(theirs);
        };
        return peer;
      },
      release() {
        for (const track of stream.getTracks()) track.stop();
        loudspeaker.srcObject = null;
      },
    };
  },

  // Both phones are on one desk, so the screen is ring enough.
  ring: () => () => undefined,

  setSpeaker(isOn) {
    loudspeaker.volume = isOn ? 1 : EARPIECE_VOLUME;
  },
  StreamView,
};
