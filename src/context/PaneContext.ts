// ─── Context: what a list has open beside it, in a wide window ───────────────

import { useIsFocused, type Route } from '@react-navigation/native';
import { createContext, use } from 'react';

export interface ListPane {
  opened?: Route<string>;
}

/** Null unless the screen is a list with a detail pane beside it. */
export const PaneContext = createContext<ListPane | null>(null);

export function useIsListPane(): boolean {
  return use(PaneContext) !== null;
}

/** The top screen, or a list beside it. */
export function useIsScreenShown(): boolean {
  const isListPane = useIsListPane();
  return useIsFocused() || isListPane;
}

/** `subject` is a route's name, or the id or number among its parameters. */
export function useIsOpenBeside(subject: string | undefined): boolean {
  const opened = use(PaneContext)?.opened;
  if (!opened || subject === undefined) return false;
  return opened.name === subject || Object.values(opened.params ?? {}).includes(subject);
}
