import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Event } from '@/shared/api';
import { Icon, SegmentedControl, Text, Touchable } from '@/shared/ui';

import { useClockText } from '../model/use-clock-text';
import type { Playback } from '../model/use-playback';
import { Scrubber } from './Scrubber';

const SPEEDS = [0.5, 1, 2, 4];
const ACTION_ICONS = { play: Play, pause: Pause, restart: RotateCcw };

interface PlaybackControlsProps {
  playback: Playback;
  frameTimesS: number[];
  event: Pick<Event, 'title' | 'timezone'>;
}

function getAction({ isPlaying, frame, lastFrame }: Playback): keyof typeof ACTION_ICONS {
  if (isPlaying) return 'pause';
  return frame === lastFrame ? 'restart' : 'play';
}

export function PlaybackControls({
  playback,
  frameTimesS,
  event: { title, timezone },
}: PlaybackControlsProps): ReactNode {
  const { t } = useTranslation('history');
  const { date, time } = useClockText(frameTimesS[Math.round(playback.frame)]!, timezone);
  const action = getAction(playback);

  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="display" isTabular>
            {time}
          </Text>
          <Text variant="label" color="foreground-muted" numberOfLines={1}>
            {`${date} · ${title}`}
          </Text>
        </View>
        <Touchable
          aria-label={t(`replay.${action}`)}
          onPress={playback.togglePlayback}
          className="h-14 w-14 items-center justify-center rounded-full bg-primary"
        >
          <Icon icon={ACTION_ICONS[action]} size={24} color="on-primary" />
        </Touchable>
      </View>
      <Scrubber playback={playback} frameTimesS={frameTimesS} valueText={`${date}, ${time}`} />
      <SegmentedControl
        label={t('replay.speed')}
        options={SPEEDS.map((speed) => ({
          value: String(speed),
          label: t('replay.speedOption', { speed }),
        }))}
        value={String(playback.speed)}
        onChange={(value) => playback.setSpeed(Number(value))}
      />
    </View>
  );
}
