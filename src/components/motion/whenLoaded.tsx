// ─── Motion: the moving parts, each drawn once its code is here ──────────────

import { Suspense, type ComponentType, type ReactNode } from 'react';

import { onDemand } from '../../utils/onDemand';

const movingPart = onDemand(() => import('./movingParts'));

function whenLoaded<Props extends object>(Part: ComponentType<Props>): ComponentType<Props> {
  return function MovingPart(props: Props): ReactNode {
    return (
      <Suspense>
        <Part {...props} />
      </Suspense>
    );
  };
}

export const FloatingCard = whenLoaded(movingPart('FloatingCard'));
export const Pulse = whenLoaded(movingPart('Pulse'));
export const ToastLayer = whenLoaded(movingPart('ToastLayer'));
export const TypingBubble = whenLoaded(movingPart('TypingBubble'));
