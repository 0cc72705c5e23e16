import type {ReactElement} from 'react';

import {useAdapters} from '../../../contexts/AdaptersContext';
import {useAppTheme} from '../../../themes/appTheme';
import type {DateTimePickerProps} from '../../../types/adapters';

export function DateTimePickerPanel({
  label,
  ...pickerProps
}: Omit<DateTimePickerProps, 'accessibilityLabel' | 'isDark'> & {
  label: string;
}): ReactElement {
  const {DateTimePicker} = useAdapters();
  const {isDark} = useAppTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      isDark={isDark}
      {...pickerProps}
    />
  );
}
