import { useRef, useState } from 'react';

import { showNotice } from '@/store/noticeStore';

import { useStackNavigation } from './useStackNavigation';

const SAVE_FAILED_MESSAGE = "Couldn't save that. Check your phone's free space and try again.";

export interface Action<Parameters extends unknown[] = []> {
  run(...parameters: Parameters): void;
  isPending: boolean;
}

/** Logs `error` and displays `userMessage`. */
export function reportFailure(error: unknown, userMessage = SAVE_FAILED_MESSAGE): void {
  console.error(error);
  showNotice(userMessage, 'danger');
}

/**
 * Wraps the handler of a tap. A rejection displays a notice. A call is ignored while another is pending,
 * and after the screen has lost focus, because it still receives taps while the next screen slides in.
 */
export function useAction<Parameters extends unknown[]>(
  handler: (...parameters: Parameters) => Promise<unknown>,
  failureMessage?: string,
): Action<Parameters> {
  const navigation = useStackNavigation();
  // The second tap of a double tap can arrive before the next render, so the guard is a ref.
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runHandler(parameters: Parameters): Promise<void> {
    if (isRunning.current || !navigation.isFocused()) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await handler(...parameters);
    } catch (error) {
      reportFailure(error, failureMessage);
    }
    isRunning.current = false;
    setIsPending(false);
  }

  return { run: (...parameters) => void runHandler(parameters), isPending };
}
