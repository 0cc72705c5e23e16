import {useCallback, useState} from 'react';

export interface SheetControl {
  isOpen: boolean;
  /** Starts the exit animation; `onClosed` runs once the sheet is off the screen. */
  close: (onClosed?: () => void) => void;
  /** Called by `Sheet` at the end of the exit animation. */
  handleHidden: () => void;
}

interface SheetHandle<Params> extends SheetControl {
  /** Non-null from `open` until the sheet is off the screen. Mount the sheet only then. */
  params: Params | null;
  /** Does nothing while the sheet is mounted, so typed input is never replaced. */
  open: (params: Params) => void;
}

interface SheetState<Params> {
  params: Params;
  isOpen: boolean;
  onClosed?: () => void;
}

export function useSheet<
  Params extends object = object,
>(): SheetHandle<Params> {
  const [state, setState] = useState<SheetState<Params> | null>(null);

  const open = useCallback((params: Params): void => {
    setState(current => current ?? {params, isOpen: true});
  }, []);

  const close = useCallback((onClosed?: () => void): void => {
    setState(current =>
      current?.isOpen ? {...current, isOpen: false, onClosed} : current,
    );
  }, []);

  function handleHidden(): void {
    setState(null);
    state?.onClosed?.();
  }

  return {
    params: state?.params ?? null,
    isOpen: state?.isOpen ?? false,
    open,
    close,
    handleHidden,
  };
}
