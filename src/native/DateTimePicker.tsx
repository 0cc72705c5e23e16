import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {Platform, StyleSheet} from 'react-native';

import type {DateTimePickerProps} from '../types/adapters';
import {deviceLocale} from './deviceLocale';

/**
 * Uses the imperative API: the library's component reopens its dialog, and
 * discards the selection in progress, whenever a callback prop changes identity.
 */
function AndroidDialog({
  mode,
  value,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: deviceLocale.uses24HourClock(),
      onValueChange: (_event, selectedValue) => {
        onChange(selectedValue);
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosSpinner({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  isDark,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <SystemDateTimePicker
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      accessibilityLabel={accessibilityLabel}
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.spinner}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
    />
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDialog {...props} />
  ) : (
    <IosSpinner {...props} />
  );
}

const styles = StyleSheet.create({spinner: {alignSelf: 'center'}});
