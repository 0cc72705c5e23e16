/** What the phone's operating system draws over an app, as HTML outside the app's root. */
import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';

import type {DailyNotification} from '../../src/types/reminderScheduler';

/** Shows `render`'s result until it calls `close`, and resolves with that call's argument. */
function showOverlay<Result>(
  render: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise<Result>(resolve => root.render(render(resolve))).finally(
    () => {
      root.unmount();
      container.remove();
    },
  );
}

interface DialogContent {
  title: string;
  message: string;
  buttonLabels: string[];
}

/** Resolves with the label of the pressed button, or with '' after Escape. */
export function showSystemDialog({
  title,
  message,
  buttonLabels,
}: DialogContent): Promise<string> {
  return showOverlay(close => (
    <dialog
      ref={dialog => dialog?.showModal()}
      className="system-dialog"
      aria-label={title}
      onClose={event => close(event.currentTarget.returnValue)}>
      <h2>{title}</h2>
      <p>{message}</p>
      <form method="dialog">
        {buttonLabels.map(label => (
          <button key={label} value={label}>
            {label}
          </button>
        ))}
      </form>
    </dialog>
  ));
}

export function showSystemNotification({
  title,
  body,
}: DailyNotification): Promise<'pressed' | 'dismissed'> {
  return showOverlay(close => (
    <div className="system-notification" role="alert" aria-label="Notification">
      <button onClick={() => close('pressed')}>
        <strong>{title}</strong>
        {body}
      </button>
      <button aria-label="Dismiss" onClick={() => close('dismissed')}>
        ×
      </button>
    </div>
  ));
}
