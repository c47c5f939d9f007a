import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeScreen } from '@/features/verify-identity';
import type { CodeSubmission } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { showToast } from '@/shared/ui';

import { addAddress } from '../model/method-changes';

export function ConfirmAddressPage({ navigation, route }: PageProps<'ConfirmAddress'>): ReactNode {
  const { t } = useTranslation('account');

  async function submitCode(submission: CodeSubmission): Promise<void> {
    await addAddress(submission);
    navigation.popTo('SignInMethods');
    showToast(t('signInMethods.added'), { tone: 'success' });
  }

  return <CodeScreen recipient={route.params} onSubmit={submitCode} />;
}
