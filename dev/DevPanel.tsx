import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { CATEGORY_BUTTONS, getCategory } from '@/services/alerts/categories';
import { controls } from './controls';
import { DevControls } from './DevControls';
import { alerts, deliveries, settingsRequests } from './standIns';

const BUTTON_LABELS = { stop: 'end the sound', awake: 'I’m awake' };

/** A strip above the app. Opening it shrinks the app, so that it never covers a control. */
export function DevPanel(): ReactNode {
  const [open, setOpen] = useState(false);
  const latest = useSyncExternalStore(deliveries.add, () => alerts.delivered.at(-1));
  const category = latest && getCategory(latest);
  useEffect(() => settingsRequests.add(() => setOpen(true)), []);
  return (
    <aside id="dev-panel" dir="ltr" lang="en" style={PANEL}>
      <div style={{ display: 'flex', justifyContent: 'space-between' }}>
        <button aria-expanded={open} onClick={() => setOpen(!open)} style={LINK}>
          Dev panel
        </button>
        {latest && (
          <button
            title={`${latest.title}\n${latest.body}`}
            onClick={() => controls.tap(latest.id)}
            style={LINK}
          >
            Tap the last notification
          </button>
        )}
      </div>
      {open && category && (
        <div
          style={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 8, padding: 8 }}
        >
          {latest.title}
          {CATEGORY_BUTTONS[category].map((button) => (
            <button key={button} onClick={() => controls.pressButton(latest.id, button)}>
              Notification: {BUTTON_LABELS[button]}
            </button>
          ))}
        </div>
      )}
      {open && <DevControls />}
    </aside>
  );
}

const PANEL: CSSProperties = { background: '#20242B', color: '#E6E9EE', font: '12px sans-serif' };
const LINK: CSSProperties = {
  height: 24,
  border: 0,
  background: 'none',
  color: 'inherit',
  font: 'inherit',
  cursor: 'pointer',
};
