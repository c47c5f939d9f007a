import { screen } from '@testing-library/react-native';
import { createFakeCoreAdapters } from '@test/fakes/core';
import { createFakeLocationAdapters } from '@test/fakes/location';
import { createFakeNotificationAdapters } from '@test/fakes/notifications';
import { createTestEvent, renderApp } from '@test/support';

import { getDevice } from '@/shared/device';

import '../../index';

function mockDeferredLibrary(name) {
  throw new Error(`${name} was evaluated`);
}

jest.mock('@maplibre/maplibre-react-native', () => mockDeferredLibrary('maplibre'));
jest.mock('expo-camera', () => mockDeferredLibrary('expo-camera'));
jest.mock('expo-image-manipulator', () => mockDeferredLibrary('expo-image-manipulator'));
jest.mock('expo-image-picker', () => mockDeferredLibrary('expo-image-picker'));
jest.mock('expo-media-library', () => mockDeferredLibrary('expo-media-library'));
jest.mock('expo-video', () => mockDeferredLibrary('expo-video'));
jest.mock('react-native-incall-manager', () => mockDeferredLibrary('react-native-incall-manager'));
jest.mock('react-native-video-trim', () => mockDeferredLibrary('react-native-video-trim'));
jest.mock('react-native-webrtc', () => mockDeferredLibrary('react-native-webrtc'));

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('./adapters/api-url', () => ({ getApiUrl: () => process.env.TEST_API_URL }));

const nativeAdapters = getDevice();

it('shows the first screen without evaluating a map, call, camera or media library', async () => {
  const { organiser } = await createTestEvent({ title: 'Alps road trip', memberNames: [] });
  const device = {
    ...nativeAdapters,
    ...createFakeCoreAdapters(),
    ...createFakeLocationAdapters(),
    ...createFakeNotificationAdapters(),
  };

  await renderApp({ user: organiser, device });

  expect(await screen.findByText('Alps road trip')).toBeOnTheScreen();
});

it.each([
  ['maplibre', () => nativeAdapters.loadMapRenderer()],
  ['expo-camera', () => nativeAdapters.getCamera()],
  ['expo-image-manipulator', () => nativeAdapters.mediaEncoder.encodeJpeg()],
  ['expo-image-picker', () => nativeAdapters.mediaPicker.pickAssets()],
  ['expo-media-library', () => nativeAdapters.mediaLibrary.saveFile()],
  ['expo-video', () => nativeAdapters.VideoPlayer()],
  ['react-native-incall-manager', () => nativeAdapters.openCallAudio()],
  ['react-native-video-trim', () => nativeAdapters.videoEditor.trimVideo()],
])('evaluates %s on the first call of its adapter', (name, callAdapter) => {
  expect(callAdapter).toThrow(`${name} was evaluated`);
});
