import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReceiptImage } from '@/entities/expense';
import { ZoomableView } from '@/entities/media';
import { formatAmountInput } from '@/shared/lib/money';
import type { LocalImage } from '@/shared/media-files';
import {
  BottomBar,
  Button,
  DateTimeField,
  Header,
  Screen,
  TextField,
  useIsLargeText,
} from '@/shared/ui';

import { useReceiptScan } from '../model/use-receipt-scan';
import { ScanStatus } from './ScanStatus';

interface ReceiptReviewProps {
  image: LocalImage;
  currency: string;
  onRetake(): void;
  /** The expense form validates `amountText`. */
  onConfirm(values: { amountText: string; date?: string }): void;
}

/** The fields are editable during the scan, and its result never replaces what the user entered. */
export function ReceiptReview({
  image,
  currency,
  onRetake,
  onConfirm,
}: ReceiptReviewProps): ReactNode {
  const { t } = useTranslation(['expense', 'common']);
  const isLargeText = useIsLargeText();
  const scanQuery = useReceiptScan(image, currency);
  const [typedAmountText, setTypedAmountText] = useState<string>();
  const [pickedDate, setPickedDate] = useState<string>();

  const scan = scanQuery.data;
  const amountText =
    typedAmountText ?? (scan?.totalMinor ? formatAmountInput(scan.totalMinor, currency) : '');
  const date = pickedDate ?? scan?.date ?? undefined;

  return (
    <Screen
      header={<Header variant="close" title={t('receipt.reviewTitle')} />}
      isScrollable={isLargeText}
      contentClassName={isLargeText ? undefined : 'gap-3 px-4 pb-4'}
      footer={
        <BottomBar className="flex-row">
          <Button
            variant="secondary"
            label={t('receipt.retake')}
            onPress={onRetake}
            className="flex-[2]"
          />
          <Button
            label={t('common:actions.continue')}
            onPress={() => onConfirm({ amountText, date })}
            className="flex-[3]"
          />
        </BottomBar>
      }
    >
      <View
        className={`overflow-hidden rounded-card bg-surface ${isLargeText ? 'h-56' : 'flex-1'}`}
      >
        <ZoomableView>
          <ReceiptImage fileName={image.fileName} contentFit="contain" allowDownscaling={false} />
        </ZoomableView>
      </View>
      <ScanStatus query={scanQuery} />
      <View className={isLargeText ? 'gap-2.5' : 'flex-row gap-2.5'}>
        <TextField
          label={t('receipt.total', { currency })}
          inputMode="decimal"
          placeholder={formatAmountInput(0, currency)}
          value={amountText}
          onChangeText={setTypedAmountText}
          className={isLargeText ? '' : 'flex-[5]'}
        />
        <DateTimeField
          mode="date"
          label={t('form.date')}
          value={date ?? null}
          onChange={setPickedDate}
          className={isLargeText ? '' : 'flex-[9]'}
        />
      </View>
    </Screen>
  );
}
