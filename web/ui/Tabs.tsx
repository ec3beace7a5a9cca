import { useId, type KeyboardEvent, type ReactNode } from 'react';

interface Props<Key> {
  tabs: { key: Key; label: string }[];
  chosen: Key;
  onChoose: (key: Key) => void;
  children: ReactNode;
}

function moveByArrow({ key, currentTarget }: KeyboardEvent<HTMLElement>) {
  const neighbour =
    (key === 'ArrowLeft' && currentTarget.previousElementSibling) ||
    (key === 'ArrowRight' && currentTarget.nextElementSibling);
  if (!(neighbour instanceof HTMLElement)) return;
  neighbour.focus();
  neighbour.click();
}

export function Tabs<Key extends string | number>({
  tabs,
  chosen,
  onChoose,
  children,
}: Props<Key>) {
  const id = useId();
  if (tabs.length < 2) return children;
  return (
    <>
      <div className="tabs" role="tablist">
        {tabs.map(({ key, label }) => (
          <button
            key={key}
            id={id + key}
            role="tab"
            aria-selected={key === chosen}
            tabIndex={key === chosen ? 0 : -1}
            onClick={() => onChoose(key)}
            onKeyDown={moveByArrow}
          >
            {label}
          </button>
        ))}
      </div>
      <div className="stack" role="tabpanel" aria-labelledby={id + chosen}>
        {children}
      </div>
    </>
  );
}
