import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDevice, type CameraSession } from '@/shared/device';
import { importImage, type LocalImage } from '@/shared/media-files';
import { FontScaleLimit, IconButton, Spinner, Text, Touchable } from '@/shared/ui';

const CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-card border-l-[3px] border-t-[3px]',
  'right-0 top-0 rounded-tr-card border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 rounded-bl-card border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 rounded-br-card border-b-[3px] border-r-[3px]',
];

interface ViewfinderProps {
  isBusy: boolean;
  onCapture(takePhoto: () => Promise<LocalImage>): void;
  onChoosePhoto(): void;
}

export function Viewfinder({ isBusy, onCapture, onChoosePhoto }: ViewfinderProps): ReactNode {
  const { t } = useTranslation('expense');
  const { Preview } = getDevice().getCamera();
  const [session, setSession] = useState<CameraSession>();
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <FontScaleLimit>
      <View className="mx-4 flex-1 overflow-hidden rounded-sheet bg-scrim">
        <Preview isTorchOn={isTorchOn} onReady={setSession} onError={() => setHasFailed(true)} />
        <View className="mx-9 mb-4 mt-7 flex-1">
          {CORNER_CLASS_NAMES.map((className) => (
            <View key={className} className={`absolute h-9 w-9 border-on-media ${className}`} />
          ))}
        </View>
        <View className="mx-4 mb-4 self-center rounded-card bg-scrim/60 px-3.5 py-1.5">
          <Text
            aria-live="polite"
            variant="label"
            weight="medium"
            color="on-media"
            className="text-center"
          >
            {t(hasFailed ? 'receipt.cameraFailed' : 'receipt.hint')}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center justify-evenly py-4">
        <IconButton
          variant="surface"
          icon={Images}
          label={t('receipt.choosePhoto')}
          isDisabled={isBusy}
          onPress={onChoosePhoto}
        />
        <Touchable
          aria-label={t('receipt.takePhoto')}
          disabled={!session || isBusy}
          onPress={() => session && onCapture(async () => importImage(await session.takePicture()))}
          className={`h-[72px] w-[72px] rounded-full border-[3px] border-primary p-1 ${session ? '' : 'opacity-40'}`}
        >
          <View className="flex-1 items-center justify-center rounded-full bg-primary">
            {isBusy && <Spinner color="on-primary" />}
          </View>
        </Touchable>
        <IconButton
          variant="surface"
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'receipt.torchOff' : 'receipt.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </FontScaleLimit>
  );
}
