import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VerificationRequest } from '@/shared/api';
import { formatDateTime } from '@/shared/lib/dates';
import { Card, Divider, Text } from '@/shared/ui';

interface VerificationDetailsProps {
  request: Pick<VerificationRequest, 'legalName' | 'payoutNote' | 'createdAt'>;
}

export function VerificationDetails({ request }: VerificationDetailsProps): ReactNode {
  const { t } = useTranslation('account');
  const rows = [
    { label: t('verification.legalName'), value: request.legalName },
    { label: t('verification.payoutNote'), value: request.payoutNote },
    { label: t('verification.submittedAt'), value: formatDateTime(request.createdAt) },
  ];

  return (
    <Card padding="rows">
      {rows.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View className="gap-0.5 py-3">
            <Text variant="label" color="foreground-muted">
              {label}
            </Text>
            <Text weight="medium">{value}</Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
