import type { ReactNode } from 'react';
import { intervalAt } from '@/domain/prayer/nextPrayer';
import { createTimetable } from '@/domain/prayer/timetable';
import { alertRecordsIn } from '@/services/alerts/alertRecords';
import { getAppServices } from '@/services/appServices';
import { controls } from './controls';
import { DevSwitch } from './DevSwitch';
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
  const { store, sync } = getAppServices(services);
  await sync.run();
  const records = alertRecordsIn(store);
  if (!records) return;
  const timetable = createTimetable(records.place, records.settings);
  clock.set(intervalAt(timetable, clock.now()).next.at);
}

/** On a phone, permissions and position change while the app is in the background. */
function emitForegroundChange(): void {
  device.setForeground(device.isForeground());
}

function setPosition(position: string): void {
  controls.setPosition(position);
  emitForegroundChange();
}

function setAlertsAllowed(isAllowed: boolean): void {
  allowAlerts(isAllowed);
  emitForegroundChange();
}

export function DevControls(): ReactNode {
  return (
    <div style={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 8, padding: 8 }}>
      <button onClick={jumpToNextPrayer}>Jump to the next prayer</button>
      {Object.entries(CITIES).map(([city, position]) => (
        <button key={city} onClick={() => setPosition(position)}>
          {city}
        </button>
      ))}
      <DevSwitch
        label="Alerts allowed"
        getValue={() => alerts.permission.granted}
        onChange={setAlertsAllowed}
      />
      <DevSwitch
        label="Location allowed"
        getValue={() => !location.isDenied()}
        onChange={(isAllowed) => setPosition(isAllowed ? NEW_YORK : 'denied')}
      />
      <DevSwitch
        label="In the foreground"
        getValue={device.isForeground}
        onChange={device.setForeground}
      />
      <label>
        Heading{' '}
        <input
          type="range"
          max={359}
          onChange={({ target }) => location.setHeading(target.value)}
        />
      </label>
    </div>
  );
}
