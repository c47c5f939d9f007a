import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../ui';

interface DiscardGuard {
  /** Lets the screen close without the question. Call it after a save, before navigating. */
  disableGuard(): void;
}

/** Asks before a screen with unsaved input closes by a button, a swipe or Android's back. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(action);
      return;
    }
    void confirmAction({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  const disableGuard = useCallback(() => {
    isDisabledRef.current = true;
  }, []);
  return { disableGuard };
}
