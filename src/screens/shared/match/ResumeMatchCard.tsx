import type { ReactElement } from 'react';

/** Renders nothing unless a match is unfinished. */
export function ResumeMatchCard(): ReactElement | null {
  return null;
}
