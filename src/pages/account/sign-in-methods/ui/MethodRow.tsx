import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SignInMethod } from '@/shared/api';
import { showErrorToast } from '@/shared/lib/run-request';
import { ActionSheet, Button, IconTile, ListRow, ProviderLogo, useIsLargeText } from '@/shared/ui';

import { confirmMethodRemoval } from '../model/method-changes';

interface MethodRowProps {
  method: SignInMethod;
  /** Describes the linked method. It is null if the account does not have the method. */
  linkedLabel: string | null;
  onAdd(): unknown;
}

function MethodIcon({ method }: { method: SignInMethod }): ReactNode {
  if (method === 'email') return <IconTile icon={Mail} />;
  if (method === 'phone') return <IconTile icon={Smartphone} />;
  return (
    <View className="h-10 w-10 items-center justify-center rounded-control border border-border bg-on-media">
      <ProviderLogo provider={method} />
    </View>
  );
}

export function MethodRow({ method, linkedLabel, onAdd }: MethodRowProps): ReactNode {
  const { t } = useTranslation('account');
  const isLargeText = useIsLargeText();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { mutate: runChange, isPending } = useMutation({
    mutationFn: async (change: () => unknown) => change(),
    onError: showErrorToast,
  });
  const title = t(`methods.${method}`);
  const leading = !isLargeText && <MethodIcon method={method} />;

  if (linkedLabel === null) {
    return (
      <ListRow
        leading={leading}
        title={title}
        subtitle={t('signInMethods.notAdded')}
        detail={
          <Button
            size="small"
            variant="soft"
            label={t('signInMethods.add')}
            aria-label={t('signInMethods.addLabel', { method: title })}
            isLoading={isPending}
            onPress={() => runChange(onAdd)}
          />
        }
      />
    );
  }

  const isAddress = method === 'email' || method === 'phone';
  return (
    <>
      <ListRow
        leading={leading}
        title={title}
        subtitle={linkedLabel}
        isDisabled={isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        actions={[
          isAddress && {
            label: t('signInMethods.change'),
            icon: Pencil,
            onPress: () => runChange(onAdd),
          },
          {
            label: t('signInMethods.remove'),
            icon: Trash,
            isDestructive: true,
            onPress: () => runChange(() => confirmMethodRemoval(method)),
          },
        ]}
      />
    </>
  );
}
