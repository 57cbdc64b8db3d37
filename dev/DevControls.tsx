import type { ReactNode } from 'react';
import { getAdjacentPrayers } from '@/domain/prayer/nextPrayer';
import { createTimetable } from '@/domain/prayer/timetable';
import { getAlertRecords } from '@/services/alerts/alertRecords';
import { getAppServices } from '@/services/appServices';
import { controls } from './controls';
import { DevSwitch, emitForegroundChange } from './DevSwitch';
import { NEW_YORK } from './fixedLocation';
import { ringer } from './ringer';
import { alerts, clock, device, location, services } from './standIns';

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
  const records = getAlertRecords(store);
  if (!records) return;
  const timetable = createTimetable(records.place, records.settings);
  clock.set(getAdjacentPrayers(timetable, clock.now()).next.at);
}

function setPosition(position: string): void {
  controls.setPosition(position);
  emitForegroundChange();
}

export function DevControls(): ReactNode {
  return (
    <div style={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 8, padding: 8 }}>
      <button onClick={jumpToNextPrayer}>Jump to the next prayer</button>
      <button onClick={controls.runBackgroundSync}>Run the background sync</button>
      {Object.entries(CITIES).map(([city, position]) => (
        <button key={city} onClick={() => setPosition(position)}>
          {city}
        </button>
      ))}
      <DevSwitch
        label="Alerts allowed"
        getValue={() => alerts.permission.granted}
        onChange={controls.setAlertsAllowed}
      />
      <DevSwitch
        label="Silent switch"
        getValue={() => ringer.isSilent}
        onChange={controls.setSilent}
      />
      <DevSwitch
        label="Do Not Disturb"
        getValue={() => alerts.permission.doNotDisturbOn === true}
        onChange={controls.setDoNotDisturb}
      />
      <DevSwitch
        label="Location allowed"
        getValue={() => !location.isDenied()}
        onChange={(isAllowed) => controls.setPosition(isAllowed ? NEW_YORK : 'denied')}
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
