import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface Sheet {
  title: string;
  content: ReactNode;
  resolveResult(): void;
}

interface SheetState {
  /** Remains set while the sheet animates out. */
  sheet: Sheet | null;
  isVisible: boolean;
}

export const useSheetStore = create<SheetState>(() => ({ sheet: null, isVisible: false }));

export function hideSheet(): void {
  useSheetStore.setState({ isVisible: false });
}

/** Called after the closing animation: on iOS, navigating or opening a modal during it can block all touches. */
export function removeSheet(): void {
  const { sheet } = useSheetStore.getState();
  useSheetStore.setState({ sheet: null, isVisible: false });
  sheet?.resolveResult();
}

/**
 * Resolves, after the sheet has closed, with the first value passed to `closeSheet`. Resolves with
 * undefined when the user dismisses the sheet, and when another sheet is open already.
 */
export function showSheet<Result>(
  title: string,
  renderContent: (closeSheet: (result: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  if (useSheetStore.getState().sheet) return Promise.resolve(undefined);

  Keyboard.dismiss();
  return new Promise((resolve) => {
    let selectedResult: Result | undefined;
    const content = renderContent((result) => {
      if (useSheetStore.getState().isVisible) selectedResult = result;
      hideSheet();
    });
    const resolveResult = (): void => resolve(selectedResult);
    useSheetStore.setState({ sheet: { title, content, resolveResult }, isVisible: true });
  });
}
