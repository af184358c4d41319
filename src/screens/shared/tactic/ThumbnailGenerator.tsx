import type { ReactElement, ReactNode } from 'react';

export function ThumbnailGenerator({ children }: { children: ReactNode }): ReactElement {
  return <>{children}</>;
}
