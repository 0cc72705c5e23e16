import Toast from 'react-native-toast-message';

import type {LabelledAction} from '../TextButton';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTIONS_MS = 10_000;

export interface ToastContent {
  message: string;
  actions?: LabelledAction[];
  isError?: boolean;
}

/** A toast is drawn behind an open sheet: show a sheet's errors inside the sheet. */
export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime:
      content.actions || content.isError
        ? DURATION_WITH_ACTIONS_MS
        : DURATION_MS,
  });
}
