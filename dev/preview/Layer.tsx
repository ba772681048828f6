import type { CSSProperties, ReactElement, ReactNode } from 'react';

interface LayerProps {
  isCovered: boolean;
  testID?: string;
  children: ReactNode;
}

/** A full-screen layer that takes no focus and leaves the accessibility tree while covered. */
export function Layer({ isCovered, testID, children }: LayerProps): ReactElement {
  return (
    <div inert={isCovered} aria-hidden={isCovered} data-testid={testID} style={style}>
      {children}
    </div>
  );
}

// With `overflow: hidden`, the browser would scroll the layer to an input focused mid-transition.
const style: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  overflow: 'clip',
  isolation: 'isolate',
};
