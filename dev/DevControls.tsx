import { type ReactNode, useReducer } from 'react';
import { intervalAt } from '@/domain/prayer/nextPrayer';
import { createTimetable } from '@/domain/prayer/timetable';
import { alertRecordsIn } from '@/services/alerts/alertRecords';
import { coreOf } from '@/services/core';
import { controls } from './controls';
import { NEW_YORK } from './fixedLocation';
import { alerts, allowAlerts, clock, device, location, services } from './standIns';

const CITIES = {
  'New York': NEW_YORK,
  London: '51.5074,-0.1278',
  Istanbul: '41.0082,28.9784',
  Makkah: '21.39,39.86',
  Karachi: '24.8607,67.0011',
  Jakarta: '-6.2088,106.8456',
  Tromsø: '69.6492,18.9553',
};

async function jumpToNextPrayer(): Promise<void> {
  const { store, sync } = coreOf(services);
  await sync.run();
  const records = alertRecordsIn(store);
  if (!records) return;
  const timetable = createTimetable(records.place, records.settings, records.prayerAlerts);
  clock.set(intervalAt(timetable, clock.now()).next.at);
}

export function DevControls(): ReactNode {
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  /** On a phone these change while the user is away from the app, so each ends with a return to it. */
  function outside(change: () => void): void {
    change();
    device.setForeground(device.isForeground());
    redraw();
  }

  const switches: [string, boolean, (on: boolean) => void][] = [
    ['Alerts allowed', alerts.permission.granted, allowAlerts],
    [
      'Location allowed',
      location.answer !== 'denied',
      (on) => controls.setPosition(on ? NEW_YORK : 'denied'),
    ],
    ['In the foreground', device.isForeground(), device.setForeground],
  ];

  return (
    <div style={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 8, padding: 8 }}>
      <button onClick={jumpToNextPrayer}>Jump to the next prayer</button>
      {Object.entries(CITIES).map(([city, position]) => (
        <button key={city} onClick={() => outside(() => controls.setPosition(position))}>
          {city}
        </button>
      ))}
      {switches.map(([label, on, set]) => (
        <label key={label}>
          <input type="checkbox" checked={on} onChange={() => outside(() => set(!on))} /> {label}
        </label>
      ))}
      <label>
        Heading{' '}
        <input type="range" max={359} onChange={({ target }) => location.face(target.value)} />
      </label>
    </div>
  );
}
