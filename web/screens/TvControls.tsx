import { useEffect, useState } from 'react';
import { isMirrored, usePage } from '../pageContext';

const REST_MS = 3000;

function toggleFullScreen() {
  if (document.fullscreenElement) void document.exitFullscreen();
  // An iPhone has no full screen.
  else void document.documentElement.requestFullscreen?.();
}

/** Shown only while someone moves a pointer over the screen or tabs to it. */
export function TvControls({ canMirror }: { canMirror: boolean }) {
  const { t, options, choose } = usePage();
  const [awake, setAwake] = useState(false);
  const mirrored = isMirrored(options);

  useEffect(() => {
    let rest: ReturnType<typeof setTimeout> | undefined;
    function wake() {
      setAwake(true);
      clearTimeout(rest);
      rest = setTimeout(() => setAwake(false), REST_MS);
    }
    addEventListener('mousemove', wake);
    return () => {
      removeEventListener('mousemove', wake);
      clearTimeout(rest);
    };
  }, []);

  return (
    <div
      className="controls"
      data-awake={awake}
      // Focus keeps the controls visible, so a click must not move it here.
      onMouseDown={(event) => event.preventDefault()}
    >
      {canMirror && (
        <button aria-pressed={mirrored} onClick={() => choose('mirror', mirrored ? '' : '1')}>
          {t('spectator.mirror')}
        </button>
      )}
      <button onClick={toggleFullScreen}>{t('spectator.fullScreen')}</button>
    </div>
  );
}
