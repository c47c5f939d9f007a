import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import type { DatePickerProps } from '@/shared/device';

import { formatPickerValue, getPickerBounds, parsePickerValue } from './picker-values';

/**
 * Opens the system dialog once. The library's component would reopen it, and so reset the
 * selection, whenever the form rendered with new callbacks.
 */
export function AndroidDatePicker(props: DatePickerProps): null {
  const { mode } = props;
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(formatPickerValue(mode, date)),
  );
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, props.initialValue),
      ...getPickerBounds(props),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );

  useEffect(() => {
    // A field that kept its focus would bring the keyboard back when the dialog closes.
    Keyboard.dismiss();
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
