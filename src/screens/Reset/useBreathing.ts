import { useEffect, useState } from 'react';

export const BREATH_COUNT = 4;
export const PHASE_DURATIONS_MS = { inhale: 4000, exhale: 6000 };

const STEP_COUNT = BREATH_COUNT * 2;

export type BreathPhase = 'inhale' | 'exhale' | 'finished';

interface Breathing {
  phase: BreathPhase;
  /** Starts at 1. */
  breathNumber: number;
  restartBreathing: () => void;
}

function getPhase(stepIndex: number): BreathPhase {
  if (stepIndex === STEP_COUNT) {
    return 'finished';
  }
  return stepIndex % 2 === 0 ? 'inhale' : 'exhale';
}

/** Steps through four breaths, starting on mount. */
export function useBreathing(): Breathing {
  const [stepIndex, setStepIndex] = useState(0);
  const phase = getPhase(stepIndex);

  useEffect(() => {
    if (phase === 'finished') {
      return;
    }
    const timer = setTimeout(
      () => setStepIndex(stepIndex + 1),
      PHASE_DURATIONS_MS[phase],
    );
    return () => clearTimeout(timer);
  }, [phase, stepIndex]);

  return {
    phase,
    breathNumber: Math.floor(stepIndex / 2) + 1,
    restartBreathing: () => setStepIndex(0),
  };
}
