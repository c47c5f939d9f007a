import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MediaRef } from '@/shared/api';
import { IconButton } from '@/shared/ui';

import { saveToLibrary } from '../model/save-to-library';
import { shareMedia } from '../model/share-media';

export function ViewerHeader({ media }: { media: MediaRef }): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const navigation = useNavigation();
  const share = useMutation({ mutationFn: shareMedia });
  const save = useMutation({ mutationFn: saveToLibrary });
  const isBusy = share.isPending || save.isPending;

  return (
    <View className="flex-row justify-between px-4 py-2">
      <View className="rounded-full bg-on-media/15">
        <IconButton
          icon={X}
          color="on-media"
          label={t('common:actions.close')}
          onPress={navigation.goBack}
        />
      </View>
      <View className="flex-row rounded-full bg-on-media/15 px-1.5">
        <IconButton
          icon={Share}
          color="on-media"
          label={t('viewer.share')}
          isDisabled={isBusy}
          onPress={() => share.mutate(media)}
        />
        <IconButton
          icon={Download}
          color="on-media"
          label={t('viewer.save')}
          isDisabled={isBusy}
          onPress={() => save.mutate(media)}
        />
      </View>
    </View>
  );
}
