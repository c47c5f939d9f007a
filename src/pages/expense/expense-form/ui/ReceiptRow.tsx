import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptThumbnail } from '@/entities/expense';
import { IconButton, ListRow } from '@/shared/ui';

import { useExpenseField } from '../model/form-context';

export function ReceiptRow({ onScan }: { onScan(): void }): ReactNode {
  const { t } = useTranslation('expense');
  const { value: receipt, onChange } = useExpenseField('receipt');

  if (!receipt)
    return (
      <ListRow
        icon={Camera}
        title={t('receipt.add')}
        subtitle={t('receipt.addHint')}
        onPress={onScan}
      />
    );
  return (
    <ListRow
      leading={<ReceiptThumbnail receiptKey={receipt.key} fileName={receipt.image?.fileName} />}
      title={t('receipt.attached')}
      trailing={
        <IconButton
          icon={X}
          color="foreground-muted"
          label={t('receipt.remove')}
          onPress={() => onChange(null)}
        />
      }
    />
  );
}
