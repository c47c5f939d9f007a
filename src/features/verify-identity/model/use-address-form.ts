import type { CountryCode } from 'libphonenumber-js';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  hasErrorCode,
  useRequestCode,
  type ApiError,
  type CodeChannel,
  type CodeRecipient,
} from '@/shared/api';

import { parsePhoneInput } from './address-input';
import { getDeviceCountryCode } from './countries';

export interface AddressFormValues {
  email: string;
  phone: string;
  countryCode: CountryCode;
}

export interface AddressForm {
  channel: CodeChannel;
  control: Control<AddressFormValues>;
  isSending: boolean;
  /** A failure that the address's format did not cause. */
  requestError: ApiError | null;
  submitForm(): void;
  /** Goes on to the code entry for the last submitted address, without a new code. */
  skipRequest(): void;
}

/** Requests a one-time code for the typed address, then calls `onCodeSent`. */
export function useAddressForm(
  channel: CodeChannel,
  onCodeSent: (recipient: CodeRecipient) => void,
): AddressForm {
  const { t } = useTranslation('account');
  const { control, handleSubmit, setError } = useForm<AddressFormValues>({
    defaultValues: { email: '', phone: '', countryCode: getDeviceCountryCode() },
  });
  const { mutate, isPending, error, variables } = useRequestCode();
  const formatErrorCode = `invalid_${channel}` as const;

  function showFormatError(): void {
    setError(channel, { message: t(`errors.${formatErrorCode}`) });
  }

  function requestCode({ email, phone, countryCode }: AddressFormValues): void {
    const address =
      channel === 'email' ? email.trim() : parsePhoneInput(phone, countryCode)?.number;
    if (!address) return showFormatError();

    mutate(
      { data: { channel, address } },
      {
        onSuccess: () => onCodeSent({ channel, address }),
        onError(error) {
          if (hasErrorCode(error, formatErrorCode)) showFormatError();
        },
      },
    );
  }

  const isRequestError = variables?.data.channel === channel && error?.code !== formatErrorCode;
  return {
    channel,
    control,
    isSending: isPending,
    requestError: isRequestError ? error : null,
    submitForm() {
      if (!isPending) void handleSubmit(requestCode)();
    },
    skipRequest() {
      if (variables) onCodeSent(variables.data);
    },
  };
}
