import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { invalidateLedger } from '@/entities/expense';
import {
  DateOrder,
  getListParticipantsQueryKey,
  invalidateQueries,
  type Participant,
} from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import {
  Banner,
  BottomBar,
  Button,
  Card,
  Header,
  IconButton,
  ListRow,
  Screen,
  SectionHeader,
  SegmentedControl,
  showToast,
} from '@/shared/ui';

import { describeImportResult } from '../model/describe-import-result';
import { importFile, type PreviewedFile } from '../model/import-requests';
import { assignColumn, suggestMapping } from '../model/member-mapping';
import { MemberMatchRow } from './MemberMatchRow';

interface ImportReviewProps {
  eventId: string;
  file: PreviewedFile;
  participants: Participant[];
  onChangeFile(): void;
}

export function ImportReview({
  eventId,
  file,
  participants,
  onChangeFile,
}: ImportReviewProps): ReactNode {
  const { t } = useTranslation('expense');
  const navigation = useNavigation();
  const { names, balances, ambiguousDate, skippedRowCount } = file;
  const [mapping, setMapping] = useState(() => suggestMapping(names, participants));
  const [dateOrder, setDateOrder] = useState<DateOrder | ''>('');

  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      importFile(eventId, file, { members: mapping.join(), dateOrder: dateOrder || undefined }),
    onSuccess(result) {
      void invalidateLedger(eventId);
      void invalidateQueries(getListParticipantsQueryKey(eventId));
      showToast(describeImportResult(result), { tone: 'success' });
    },
  });
  const countTexts = [
    t('import.expenseCount', { count: file.expenseCount }),
    t('import.paymentCount', { count: file.paymentCount }),
  ];

  return (
    <Screen
      isScrollable
      header={<Header title={t('import.title')} />}
      footer={
        <BottomBar>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t('import.confirm')}
            isLoading={isPending}
            onPress={() => mutate(undefined, { onSuccess: () => navigation.goBack() })}
          />
        </BottomBar>
      }
    >
      <Card padding="rows">
        <ListRow
          icon={FileSpreadsheet}
          title={file.fileName}
          subtitle={countTexts.join(' · ')}
          numberOfLines={1}
          trailing={
            <IconButton
              icon={X}
              color="foreground-muted"
              label={t('import.change')}
              onPress={onChangeFile}
            />
          }
        />
      </Card>
      {skippedRowCount > 0 && <Banner message={t('import.skipped', { count: skippedRowCount })} />}
      {ambiguousDate && (
        <View className="gap-2.5">
          <SectionHeader title={t('import.dateQuestion', { text: ambiguousDate.text })} />
          <SegmentedControl<DateOrder | ''>
            label={t('form.date')}
            options={Object.values(DateOrder).map((value) => ({
              value,
              label: formatDate(ambiguousDate[value]),
            }))}
            value={dateOrder}
            onChange={setDateOrder}
          />
        </View>
      )}
      <View>
        <SectionHeader title={t('import.people')} className="py-1" />
        {names.map((name, columnIndex) => (
          <MemberMatchRow
            key={columnIndex}
            name={name}
            balances={balances.filter((_balance, index) => index % names.length === columnIndex)}
            participants={participants}
            value={mapping[columnIndex]}
            onChange={(value) => setMapping(assignColumn(mapping, columnIndex, value))}
          />
        ))}
      </View>
    </Screen>
  );
}
