import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { Overlay, OverlayHost } from '../primitives/Overlay';
import { Dialog, type DialogRequest } from './Dialog';

type RequestChoice = <Value>(request: DialogRequest<Value>) => Promise<Value | null>;

interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const DISCARD_CHANGES_REQUEST: ConfirmationRequest = {
  title: 'Discard changes?',
  message: 'What you changed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

const DialogContext = createContext<RequestChoice | null>(null);

/** Shows one dialog at a time above children. A new request cancels the open one. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const cancelOpenDialog = useRef<(() => void) | null>(null);

  const requestChoice = useCallback(<Value,>(request: DialogRequest<Value>) => {
    cancelOpenDialog.current?.();
    Keyboard.dismiss();
    return new Promise<Value | null>(resolve => {
      function closeDialog(value: Value | null): void {
        cancelOpenDialog.current = null;
        setDialog(null);
        resolve(value);
      }
      cancelOpenDialog.current = () => closeDialog(null);
      setDialog(<Dialog {...request} onClose={closeDialog} />);
    });
  }, []);

  return (
    <DialogContext value={requestChoice}>
      <OverlayHost>
        {children}
        {dialog && <Overlay>{dialog}</Overlay>}
      </OverlayHost>
    </DialogContext>
  );
}

/** Returns a function that shows a dialog and resolves with the chosen value, or null on cancel. */
export function useChoice(): RequestChoice {
  const requestChoice = useContext(DialogContext);
  if (!requestChoice) {
    throw new Error('useChoice requires a DialogProvider ancestor');
  }
  return requestChoice;
}

/** Returns a function that shows a dialog and resolves with true if the user confirms. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const requestChoice = useChoice();
  return useCallback(
    async ({ confirmLabel, isDestructive, ...request }) => {
      const variant = isDestructive ? 'destructive' : 'primary';
      const choice = await requestChoice({
        ...request,
        options: [{ value: true, label: confirmLabel, variant }],
      });
      return choice === true;
    },
    [requestChoice],
  );
}
