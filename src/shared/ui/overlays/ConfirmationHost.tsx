import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';
import { resolveConfirmation, useConfirmationStore } from './confirmation-store';
import { Sheet } from './Sheet';

function cancelConfirmation(): void {
  resolveConfirmation(false);
}

/** Renders the pending `confirmAction` call. The root mounts it once. */
export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore((state) => state.confirmation);

  useEffect(() => cancelConfirmation, []);

  if (!confirmation) return null;
  const { id, title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return (
    <Sheet key={id} isOpen title={title} onClose={cancelConfirmation}>
      {message ? <Text color="foreground-muted">{message}</Text> : null}
      <View className="gap-2.5 pt-1">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => resolveConfirmation(true)}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="secondary"
          onPress={cancelConfirmation}
        />
      </View>
    </Sheet>
  );
}
