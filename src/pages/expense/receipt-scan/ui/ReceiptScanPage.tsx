import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showErrorToast } from '@/shared/lib/run-request';
import { pickImage, type LocalImage } from '@/shared/media-files';
import type { PageProps, RootStackParamList } from '@/shared/navigation';
import { BottomBar, Button, Header, Illustration, PermissionNotice, Screen } from '@/shared/ui';

import { useCameraPermission } from '../model/use-camera-permission';
import { ReceiptReview } from './ReceiptReview';
import { Viewfinder } from './Viewfinder';

async function pickLibraryPhoto(): Promise<LocalImage | null> {
  const result = await pickImage('library');
  return result.status === 'picked' ? result.image : null;
}

export function ReceiptScanPage({ route, navigation }: PageProps<'ReceiptScan'>): ReactNode {
  const { t } = useTranslation('expense');
  const { eventId, currency } = route.params;
  const isGranted = useCameraPermission();
  const photoMutation = useMutation({
    mutationFn: (getPhoto: () => Promise<LocalImage | null>) => getPhoto(),
    onError: showErrorToast,
  });
  const choosePhoto = (): void => photoMutation.mutate(pickLibraryPhoto);

  /** Returns to the form that opened this screen, or replaces this screen with a new form. */
  function openForm(receipt?: RootStackParamList['ExpenseForm']['receipt']): void {
    const isOpenedByForm = navigation.getState().routes.at(-2)?.name === 'ExpenseForm';
    if (isOpenedByForm) navigation.popTo('ExpenseForm', { eventId, receipt }, { merge: true });
    else navigation.replace('ExpenseForm', { eventId, receipt });
  }

  const image = photoMutation.data;
  if (image) {
    return (
      <ReceiptReview
        image={image}
        currency={currency}
        onRetake={photoMutation.reset}
        onConfirm={(values) => openForm({ image, ...values })}
      />
    );
  }

  const header = <Header variant="close" title={t('receipt.scan')} />;
  if (isGranted === false) {
    return (
      <Screen
        isScrollable
        header={header}
        footer={
          <BottomBar>
            <Button label={t('receipt.manualEntry')} onPress={openForm} />
          </BottomBar>
        }
      >
        <View className="items-center py-6">
          <Illustration name="expenses" />
        </View>
        <PermissionNotice
          icon={Camera}
          title={t('receipt.deniedTitle')}
          message={t('receipt.deniedMessage')}
          fallbackAction={{ icon: Images, label: t('receipt.choosePhoto'), onPress: choosePhoto }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <BottomBar>
          <Button variant="secondary" label={t('receipt.manualEntry')} onPress={openForm} />
        </BottomBar>
      }
    >
      {isGranted && (
        <Viewfinder
          isBusy={photoMutation.isPending}
          onCapture={photoMutation.mutate}
          onChoosePhoto={choosePhoto}
        />
      )}
    </Screen>
  );
}
