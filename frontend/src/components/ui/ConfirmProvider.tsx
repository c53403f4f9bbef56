import {
  createContext,
  use,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";

import { ConfirmDialog, type Question } from "./ConfirmDialog";

type Props = { children: ReactNode };

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** `await confirm({...})` is true only if the user chose the confirming button. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error("useConfirm needs a ConfirmProvider above it.");
  return confirm;
}

export function ConfirmProvider({ children }: Props): ReactElement {
  const [question, setQuestion] = useState<Question | null>(null);
  const settle = useRef<(confirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>((next) => {
    // A question that is replaced before its answer counts as declined.
    settle.current?.(false);
    setQuestion(next);
    return new Promise((resolve) => {
      settle.current = resolve;
    });
  }, []);

  function answer(confirmed: boolean): void {
    setQuestion(null);
    settle.current?.(confirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && <ConfirmDialog {...question} onAnswer={answer} />}
    </ConfirmContext>
  );
}
