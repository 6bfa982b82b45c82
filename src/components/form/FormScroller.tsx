// ─── Form: scrolls to the first field that stops a save, and reads its error out ───

import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { AccessibilityInfo, type ScrollView, type View } from 'react-native';

import { Scroller } from '../page/Scroller';
import { Stack } from '../ui/Stack';

type ShownErrors = Map<View, string>;

const ShownErrorsContext = createContext<ShownErrors | null>(null);

function offsetOf(field: View, form: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(form, (_left, top) => resolve(top)));
}

async function revealFirst(errors: ShownErrors, form: View, scroller: ScrollView): Promise<void> {
  const placed = await Promise.all(
    [...errors].map(async ([field, error]) => ({ error, y: await offsetOf(field, form) })),
  );
  const [first] = placed.sort((a, b) => a.y - b.y);
  if (!first) return;
  scroller.scrollTo({ y: first.y });
  AccessibilityInfo.announceForAccessibility(first.error);
}

/** Gives the ref for a field's frame. In a short form with no scroller, an error is read out at once. */
export function useRevealedError(error: string | undefined): RefObject<View | null> {
  const errors = use(ShownErrorsContext);
  const frame = useRef<View>(null);
  useEffect(() => {
    const field = frame.current;
    if (!error || !field) return undefined;
    if (errors) errors.set(field, error);
    else AccessibilityInfo.announceForAccessibility(error);
    return () => void errors?.delete(field);
  }, [errors, error]);
  return frame;
}

export function FormScroller({
  attempts,
  children,
}: {
  attempts: number;
  children: ReactNode;
}): ReactNode {
  const [errors] = useState<ShownErrors>(() => new Map());
  const scroller = useRef<ScrollView>(null);
  const form = useRef<View>(null);

  useEffect(() => {
    if (form.current && scroller.current) void revealFirst(errors, form.current, scroller.current);
  }, [errors, attempts]);

  return (
    <Scroller ref={scroller}>
      <Stack ref={form} collapsable={false} gap="gutter">
        <ShownErrorsContext value={errors}>{children}</ShownErrorsContext>
      </Stack>
    </Scroller>
  );
}
