import { requestCredential } from '@/features/verify-identity';
import {
  getGetLinkedMethodsQueryKey,
  linkAddress,
  linkProvider,
  queryClient,
  unlinkMethod,
  type CodeSubmission,
  type LinkedMethods,
  type ProviderConfig,
  type SignInMethod,
} from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { confirmAction } from '@/shared/ui';

function cacheMethods(methods: LinkedMethods): void {
  queryClient.setQueryData(getGetLinkedMethodsQueryKey(), methods);
}

export async function addAddress(submission: CodeSubmission): Promise<void> {
  cacheMethods(await linkAddress(submission));
}

export async function addProvider(config: ProviderConfig): Promise<void> {
  const result = await requestCredential(config);
  if (result) cacheMethods(await linkProvider(result.credential));
}

export async function confirmMethodRemoval(method: SignInMethod): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('account:signInMethods.removeTitle'),
    message: i18n.t('account:signInMethods.removeMessage'),
    confirmLabel: i18n.t('account:signInMethods.removeConfirm'),
    isDestructive: true,
  });
  if (isConfirmed) cacheMethods(await unlinkMethod(method));
}
