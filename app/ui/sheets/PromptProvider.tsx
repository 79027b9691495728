import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';

import {BottomSheet} from './BottomSheet';

interface Prompt {
  title: string;
  /** `close` takes the index of the chosen action, or null to cancel. */
  renderContent: (close: (actionIndex: number | null) => void) => ReactNode;
}

interface PromptRequest extends Prompt {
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

/** Shows one prompt at a time. A new prompt cancels the open one. */
export function PromptProvider({children}: PropsWithChildren) {
  const [request, setRequest] = useState<PromptRequest | null>(null);

  const showPrompt = useCallback<ShowPrompt>(
    prompt =>
      new Promise(resolve =>
        setRequest(previousRequest => {
          previousRequest?.resolve(previousRequest.actionIndex ?? null);
          return {...prompt, resolve};
        }),
      ),
    [],
  );

  // iOS closes a system picker together with the modal that presented it, so the promise resolves after the unmount.
  useEffect(() => {
    if (request?.actionIndex !== undefined)
      request.resolve(request.actionIndex);
  }, [request]);

  function close(actionIndex: number | null) {
    setRequest(request && {...request, actionIndex});
  }

  return (
    <PromptContext value={showPrompt}>
      {children}
      {request && (
        <BottomSheet
          isVisible={request.actionIndex === undefined}
          title={request.title}
          onClose={() => close(null)}>
          {request.renderContent(close)}
        </BottomSheet>
      )}
    </PromptContext>
  );
}
