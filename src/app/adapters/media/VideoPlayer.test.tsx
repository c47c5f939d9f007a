import { render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { createRef } from 'react';

import { VideoPlayer } from './VideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

const SOURCE = { uri: 'https://wayfolk.example/media/1', headers: { Authorization: 'Bearer a' } };

let player;
let listeners;
beforeEach(() => {
  listeners = {};
  player = {
    play: jest.fn(),
    pause: jest.fn(),
    addListener(name, listener) {
      listeners[name] = listener;
      return { remove() {} };
    },
  };
  useVideoPlayer.mockReturnValue(player);
});

it('gives the player the bearer header', () => {
  render(<VideoPlayer source={SOURCE} isPlaying />);

  expect(useVideoPlayer).toHaveBeenCalledWith(SOURCE, expect.any(Function));
});

it('pauses when isPlaying becomes false', () => {
  render(<VideoPlayer source={SOURCE} isPlaying />);

  screen.rerender(<VideoPlayer source={SOURCE} isPlaying={false} />);

  expect(player.play).toHaveBeenCalledTimes(1);
  expect(player.pause).toHaveBeenCalledTimes(1);
});

it("converts between milliseconds and the player's seconds", () => {
  const ref = createRef();
  const onTimeUpdate = jest.fn();
  render(<VideoPlayer ref={ref} source={SOURCE} isPlaying onTimeUpdate={onTimeUpdate} />);

  ref.current.seekTo(1500);
  listeners.timeUpdate({ currentTime: 2 });

  expect(player.currentTime).toBe(1.5);
  expect(onTimeUpdate).toHaveBeenCalledWith(2000);
});
