import { useState, type ReactElement } from 'react';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;

/** Shows this page again in a phone-sized iframe, so that the app sees a phone's window. */
export function PhoneFrame(): ReactElement {
  const [isLandscape, setIsLandscape] = useState(false);
  const size = isLandscape
    ? { width: PHONE_HEIGHT, height: PHONE_WIDTH }
    : { width: PHONE_WIDTH, height: `min(${PHONE_HEIGHT}px, 100vh - 32px)` };
  return (
    <div className="desk">
      <iframe title="Chalkwhistle" src={window.location.href} style={size} />
      <button onClick={() => setIsLandscape(!isLandscape)}>Rotate</button>
    </div>
  );
}
