import type { CallAdapters, CallAudio } from '@/shared/device';

function createCallAudio(stream: MediaStream): CallAudio {
  const players: HTMLAudioElement[] = [];

  return {
    createPeerConnection(configuration) {
      const connection = new RTCPeerConnection(configuration);
      for (const track of stream.getTracks()) connection.addTrack(track, stream);
      connection.addEventListener('track', ({ track }) => {
        players.push(
          Object.assign(new Audio(), { autoplay: true, srcObject: new MediaStream([track]) }),
        );
      });
      return connection;
    },
    setMuted(isMuted) {
      for (const track of stream.getTracks()) track.enabled = !isMuted;
    },
    // A browser has no earpiece to switch from.
    setSpeakerOn() {},
    close() {
      for (const track of stream.getTracks()) track.stop();
      for (const player of players) player.srcObject = null;
    },
  };
}

export const previewCallAdapters: CallAdapters = {
  async openCallAudio() {
    try {
      return createCallAudio(await navigator.mediaDevices.getUserMedia({ audio: true }));
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
      throw error;
    }
  },
};
