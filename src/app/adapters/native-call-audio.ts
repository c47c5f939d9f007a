import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, permissions, RTCPeerConnection } from 'react-native-webrtc';

import type { CallAudio } from '@/shared/device';

import { startCallService } from './call-service';

const ANDROID_12_API_LEVEL = 31;

export async function openCallAudio(): Promise<CallAudio | null> {
  if (!(await permissions.request({ name: 'microphone' }))) return null;
  // InCallManager ignores Bluetooth headsets without this permission. The call works without it.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
  }

  const stopService = Platform.OS === 'android' ? await startCallService() : undefined;
  const stream = await mediaDevices.getUserMedia({ audio: true }).catch((error: unknown) => {
    stopService?.();
    throw error;
  });
  InCallManager.start({ media: 'audio' });

  return {
    createPeerConnection(configuration) {
      const connection = new RTCPeerConnection(configuration);
      for (const track of stream.getTracks()) connection.addTrack(track, stream);
      return connection;
    },
    setMuted(isMuted) {
      for (const track of stream.getTracks()) track.enabled = !isMuted;
    },
    setSpeakerOn(isSpeakerOn) {
      // @ts-expect-error The types omit the documented null. Unlike false, it returns to a headset.
      InCallManager.setForceSpeakerphoneOn(isSpeakerOn ? true : null);
    },
    close() {
      // `track.stop` only disables a track in this library.
      stream.release();
      InCallManager.stop();
      stopService?.();
    },
  };
}
