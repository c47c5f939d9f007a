import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePhotoPicker } from '@/features/pick-photo';
import { useLocalFileUri } from '@/shared/media-files';
import { ActionSheet, Avatar, Icon, PermissionNotice, Text, Touchable } from '@/shared/ui';

import type { PhotoChange } from '../model/save-profile';

interface PhotoFieldProps {
  displayName: string;
  savedAvatarUrl: string | null;
  value: PhotoChange;
  onChange(change: PhotoChange): void;
}

export function PhotoField({
  displayName,
  savedAvatarUrl,
  value,
  onChange,
}: PhotoFieldProps): ReactNode {
  const { t } = useTranslation('account');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { pickPhoto, isCameraDenied } = usePhotoPicker(
    (image) => onChange({ kind: 'replace', image }),
    { isSquare: true },
  );
  const pickedUri = useLocalFileUri(value.kind === 'replace' ? value.image.fileName : undefined);
  const avatarUrl = { none: savedAvatarUrl, remove: null, replace: pickedUri }[value.kind];
  const label = t(avatarUrl ? 'photo.change' : 'photo.add');

  const libraryAction = { label: t('photo.choose'), onPress: () => pickPhoto('library') };
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsMenuOpen(true)}
        className="items-center gap-2.5 self-center py-2"
      >
        <View className="h-28 w-28 items-center justify-center rounded-full bg-primary-soft">
          {avatarUrl || displayName.trim() ? (
            <Avatar displayName={displayName} avatarUrl={avatarUrl} size={112} />
          ) : (
            <Icon icon={UserRound} size={52} strokeWidth={1.5} color="primary" />
          )}
          <View className="absolute -bottom-0.5 -right-0.5 h-10 w-10 items-center justify-center rounded-full border-[3px] border-background bg-primary">
            <Icon icon={Camera} size={18} color="on-primary" />
          </View>
        </View>
        <Text weight="semibold" color="primary">
          {label}
        </Text>
      </Touchable>
      {isCameraDenied && (
        <PermissionNotice
          icon={Camera}
          title={t('photo.cameraDeniedTitle')}
          message={t('photo.cameraDeniedMessage')}
          fallbackAction={libraryAction}
        />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('photo.title')}
        actions={[
          { label: t('photo.take'), icon: Camera, onPress: () => pickPhoto('camera') },
          { ...libraryAction, icon: Images },
          Boolean(avatarUrl) && {
            label: t('photo.remove'),
            icon: Trash,
            isDestructive: true,
            onPress: () => onChange({ kind: 'remove' }),
          },
        ]}
      />
    </>
  );
}
