import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, type IconComponent } from '@/shared/ui';

import { PlaceSheet, type PlacePickerProps } from './PlaceSheet';

interface PlaceFieldProps extends PlacePickerProps {
  label: string;
  placeholder?: string;
  icon?: IconComponent;
  hint?: string;
  error?: string;
}

export function PlaceField({
  label,
  placeholder,
  icon = MapPin,
  hint,
  error,
  ...pickerProps
}: PlaceFieldProps): ReactNode {
  const { t } = useTranslation('place');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label={label}
        value={pickerProps.value?.label}
        placeholder={placeholder ?? t('field.placeholder')}
        icon={icon}
        hint={hint}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <PlaceSheet {...pickerProps} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
