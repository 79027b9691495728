import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {Platform} from 'react-native';

import {BottomSheet} from './BottomSheet';
import {closeOpenModals} from './openModals';

interface Prompt {
  title: string;
  /** `close` takes the index of the chosen action, or null to cancel. */
  renderContent: (close: (actionIndex: number | null) => void) => ReactNode;
}

interface PromptRequest extends Prompt {
  id: number;
  resolve: (actionIndex: number | null) => void;
  /** Undefined while the sheet is open. */
  actionIndex?: number | null;
}

type ShowPrompt = (prompt: Prompt) => Promise<number | null>;

const PromptContext = createContext<ShowPrompt | null>(null);

export function usePrompt(): ShowPrompt {
  const showPrompt = useContext(PromptContext);
  if (!showPrompt) throw new Error('usePrompt requires a PromptProvider');
  return showPrompt;
}

/** Shows one prompt at a time. A new prompt cancels the open one, and closes any other modal. */
export function PromptProvider({children}: PropsWithChildren) {
  const [request, setRequest] = useState<PromptRequest | null>(null);

  const showPrompt = useCallback<ShowPrompt>(prompt => {
    closeOpenModals();
    return new Promise(resolve =>
      setRequest(previousRequest => {
        previousRequest?.resolve(previousRequest.actionIndex ?? null);
        return {...prompt, id: (previousRequest?.id ?? 0) + 1, resolve};
      }),
    );
  }, []);

  const resolveClosedRequest = useCallback(() => {
    if (request?.actionIndex !== undefined)
      request.resolve(request.actionIndex);
  }, [request]);

  // iOS waits for `onDismiss`: effects run before the native modal closes, and it would take a system picker with it.
  useEffect(() => {
    if (Platform.OS !== 'ios') resolveClosedRequest();
  }, [resolveClosedRequest]);

  function close(actionIndex: number | null) {
    setRequest(request && {...request, actionIndex});
  }

  return (
    <PromptContext value={showPrompt}>
      {children}
      {request && (
        <BottomSheet
          key={request.id}
          isVisible={request.actionIndex === undefined}
          title={request.title}
          onClose={() => close(null)}
          onDismiss={resolveClosedRequest}>
          {request.renderContent(close)}
        </BottomSheet>
      )}
    </PromptContext>
  );
}
