import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePhotoPicker } from '@/features/pick-photo';
import { useLocalFileUri, type LocalImage } from '@/shared/media-files';
import { Button, Field, Icon, PermissionNotice, Text } from '@/shared/ui';

const PREVIEW_STYLE = { height: 170, alignSelf: 'stretch' } as const;

interface DocumentFieldProps {
  value: LocalImage | null;
  onChange(image: LocalImage): void;
  error?: string;
}

export function DocumentField({ value, onChange, error }: DocumentFieldProps): ReactNode {
  const { t } = useTranslation('account');
  const { pickPhoto, isCameraDenied } = usePhotoPicker(onChange);
  const uri = useLocalFileUri(value?.fileName);

  return (
    <Field label={t('verification.document')} hint={t('verification.documentHint')} error={error}>
      <View
        className={`gap-2 rounded-card border border-dashed p-3 pb-2 ${error ? 'border-danger' : 'border-border-strong'}`}
      >
        {uri ? (
          <Image
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            accessible
            accessibilityLabel={t('verification.document')}
            style={PREVIEW_STYLE}
          />
        ) : (
          <View className="items-center gap-1 pt-1">
            <Icon icon={IdCard} size={40} strokeWidth={1.5} color="primary" />
            <Text variant="label" color="foreground-muted" className="text-center">
              {t('verification.documentKinds')}
            </Text>
          </View>
        )}
        <View className="flex-row flex-wrap gap-x-2">
          <Button
            size="small"
            variant="soft"
            icon={Camera}
            label={t('photo.take')}
            onPress={() => pickPhoto('camera')}
            className="grow"
          />
          <Button
            size="small"
            variant="soft"
            icon={Images}
            label={t('verification.choosePhoto')}
            onPress={() => pickPhoto('library')}
            className="grow"
          />
        </View>
      </View>
      {isCameraDenied && (
        <PermissionNotice
          icon={Camera}
          title={t('photo.cameraDeniedTitle')}
          message={t('verification.cameraDenied')}
        />
      )}
    </Field>
  );
}
