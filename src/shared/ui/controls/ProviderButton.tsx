import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SocialProvider } from '../../api';
import { PROVIDER_BUTTON_COLORS } from '../../config';
import { ProviderLogo } from '../artwork/ProviderLogo';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface ProviderButtonProps {
  provider: SocialProvider;
  onPress(): void;
}

/** "Continue with" a provider. On a phone, Apple has its system button instead. */
export function ProviderButton({ provider, onPress }: ProviderButtonProps): ReactNode {
  const { t } = useTranslation('account');
  const { fill, stroke, text } = PROVIDER_BUTTON_COLORS;

  return (
    <Touchable
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center justify-center gap-3 rounded-control border px-4 py-2"
      style={{ backgroundColor: fill, borderColor: stroke }}
    >
      <ProviderLogo provider={provider} />
      <Text
        variant="control"
        weight="medium"
        className="shrink text-center"
        style={{ color: text }}
      >
        {t(`signIn.continueWith.${provider}`)}
      </Text>
    </Touchable>
  );
}
