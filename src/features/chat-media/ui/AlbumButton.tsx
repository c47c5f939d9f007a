import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/ui';

export function AlbumButton({ chatId }: { chatId: string }): ReactNode {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Images}
      label={t('album.title')}
      onPress={() => navigation.navigate('Album', { chatId })}
    />
  );
}
