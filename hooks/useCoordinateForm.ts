import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Gazetteer } from '@/domain/places/cities';
import {
  type CoordinateFault,
  formatCoordinate,
  parseCoordinate,
  splitPair,
} from '@/domain/places/coordinates';
import { describePosition } from '@/domain/places/naming';
import type { Locality } from '@/domain/places/place';
import { parseZone, searchZones, type ZoneFault } from '@/domain/places/zoneSearch';

export type CoordinateField = 'lat' | 'lng' | 'zone';
type Texts = Record<CoordinateField, string>;

interface CoordinateForm {
  texts: Texts;
  edited: boolean;
  zoneSuggestions: string[];
  faultIn(field: CoordinateField): CoordinateFault | ZoneFault | undefined;
  type(field: CoordinateField, text: string): void;
  /** Splits a pair that was typed out, which could not be done while it was unfinished. */
  leaveLatitude(): void;
  /** Null, with the faults now showing, unless every field is right. */
  submit(): Locality | null;
}

export function useCoordinateForm(cities: Gazetteer, initial?: Locality): CoordinateForm {
  const { device } = useServices();
  const [start] = useState<Texts>(() =>
    initial
      ? {
          lat: formatCoordinate(initial.lat),
          lng: formatCoordinate(initial.lng),
          zone: initial.timezone,
        }
      : { lat: '', lng: '', zone: '' },
  );
  const [texts, setTexts] = useState(start);
  const [zoneTyped, setZoneTyped] = useState(false);
  const [submitted, setSubmitted] = useState(false);
  const parsed = {
    lat: parseCoordinate(texts.lat, 'lat'),
    lng: parseCoordinate(texts.lng, 'lng'),
    zone: parseZone(cities, texts.zone),
  };

  function move(changes: Partial<Texts>): void {
    const next = { ...texts, ...changes };
    const [lat, lng] = [parseCoordinate(next.lat, 'lat'), parseCoordinate(next.lng, 'lng')];
    if (!zoneTyped && typeof lat === 'number' && typeof lng === 'number') {
      next.zone = describePosition(cities, { lat, lng }, device.locale().zone).timezone;
    }
    setTexts(next);
  }

  return {
    texts,
    edited: texts !== start,
    zoneSuggestions: parsed.zone === 'unknownZone' ? searchZones(cities, texts.zone) : [],
    faultIn(field) {
      const result = parsed[field];
      return typeof result === 'string' && (submitted || result === 'tooLong') ? result : undefined;
    },
    type(field, text) {
      if (field === 'zone') {
        setZoneTyped(text !== '');
        return setTexts({ ...texts, zone: text });
      }
      const keystroke = text.slice(0, -1) === texts.lat || text === texts.lat.slice(0, -1);
      move((field === 'lat' && !keystroke && splitPair(text)) || { [field]: text });
    },
    leaveLatitude() {
      const pair = splitPair(texts.lat);
      if (pair) move(pair);
    },
    submit() {
      setSubmitted(true);
      const { lat, lng, zone } = parsed;
      if (typeof lat === 'string' || typeof lng === 'string' || typeof zone === 'string')
        return null;
      const unmoved = initial && texts.lat === start.lat && texts.lng === start.lng;
      return {
        ...(unmoved ? initial : describePosition(cities, { lat, lng }, zone.zone)),
        timezone: zone.zone,
      };
    },
  };
}
