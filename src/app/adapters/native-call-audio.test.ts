import { AppRegistry, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, permissions } from 'react-native-webrtc';

import { nativeCallAdapters } from './call';

const mockCallService = { start: jest.fn() };

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => mockCallService,
}));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  permissions: { request: jest.fn() },
  RTCPeerConnection: jest.fn(() => ({ addTrack: jest.fn() })),
}));

const track = { enabled: true };
const stream = { getTracks: () => [track], release: jest.fn() };
let getHeadlessTask;

jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((_taskKey, getTask) => (getHeadlessTask = getTask));

beforeEach(() => {
  jest.clearAllMocks();
  permissions.request.mockResolvedValue(true);
  mediaDevices.getUserMedia.mockResolvedValue(stream);
});

it('resolves to null if the microphone is denied', async () => {
  permissions.request.mockResolvedValue(false);

  expect(await nativeCallAdapters.openCallAudio()).toBeNull();
  expect(InCallManager.start).not.toHaveBeenCalled();
});

it('adds the microphone track to a connection', async () => {
  const audio = await nativeCallAdapters.openCallAudio();

  expect(audio.createPeerConnection({ iceServers: [] }).addTrack).toHaveBeenCalledWith(
    track,
    stream,
  );
});

it('disables the track on mute', async () => {
  const audio = await nativeCallAdapters.openCallAudio();

  audio.setMuted(true);

  expect(track.enabled).toBe(false);
});

it('returns from the speaker to the default route', async () => {
  const audio = await nativeCallAdapters.openCallAudio();

  audio.setSpeakerOn(true);
  audio.setSpeakerOn(false);

  expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[true], [null]]);
});

it('releases the stream and the audio session on close', async () => {
  const audio = await nativeCallAdapters.openCallAudio();

  audio.close();

  expect(stream.release).toHaveBeenCalledTimes(1);
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

it('starts the foreground service only on Android', async () => {
  await nativeCallAdapters.openCallAudio();

  expect(mockCallService.start).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

if (Platform.OS === 'android') {
  const getTaskState = () =>
    Promise.race([getHeadlessTask()(), 'pending']).then((state) => state ?? 'resolved');

  it("keeps the service's task pending until close", async () => {
    const audio = await nativeCallAdapters.openCallAudio();
    expect(await getTaskState()).toBe('pending');

    audio.close();

    expect(await getTaskState()).toBe('resolved');
  });

  it("resolves the service's task if the microphone fails to open", async () => {
    mediaDevices.getUserMedia.mockRejectedValue(new Error('device is busy'));

    await expect(nativeCallAdapters.openCallAudio()).rejects.toThrow('device is busy');

    expect(await getTaskState()).toBe('resolved');
  });
}
