// ─── Motion: the moving parts, each drawn once its code is here ──────────────

import { Suspense, type ComponentType, type ReactNode } from 'react';

import { onDemand } from '../../utils/onDemand';
import type * as MovingParts from './movingParts';

function whenLoaded<Props extends object>(
  pick: (parts: typeof MovingParts) => ComponentType<Props>,
): ComponentType<Props> {
  const Part = onDemand(async () => ({ default: pick(await import('./movingParts')) }));
  return function MovingPart(props: Props): ReactNode {
    return (
      <Suspense>
        <Part {...props} />
      </Suspense>
    );
  };
}

export const FloatingCard = whenLoaded((parts) => parts.FloatingCard);
export const Pulse = whenLoaded((parts) => parts.Pulse);
export const ToastLayer = whenLoaded((parts) => parts.ToastLayer);
export const TypingBubble = whenLoaded((parts) => parts.TypingBubble);
