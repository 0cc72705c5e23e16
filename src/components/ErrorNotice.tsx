import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';

import {Notice} from './Notice';

/** An error that belongs to a whole form. Renders nothing without `message`. */
export function ErrorNotice({
  message,
}: {
  message?: string;
}): ReactElement | null {
  return message ? (
    <Notice isAlert tone="trigger" icon={CircleAlert} message={message} />
  ) : null;
}
