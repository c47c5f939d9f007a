import type { ReactNode } from 'react';

import { startSession } from '@/features/manage-session';
import { CodeScreen } from '@/features/verify-identity';
import { verifyCode, type CodeSubmission } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';

async function signInWithCode(submission: CodeSubmission): Promise<void> {
  await startSession(await verifyCode(submission));
}

export function VerifyCodePage({ route }: PageProps<'VerifyCode'>): ReactNode {
  return <CodeScreen recipient={route.params} onSubmit={signInWithCode} />;
}
