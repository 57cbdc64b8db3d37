import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Gazetteer } from '@/domain/places/cities';
import {
  type Axis,
  type CoordinateFault,
  parseCoordinate,
  splitPair,
} from '@/domain/places/coordinates';
import { describePosition } from '@/domain/places/naming';
import type { Locality, Position } from '@/domain/places/place';
import { checkPosition, type PositionWarning } from '@/domain/places/positionCheck';
import {
  type CoordinateTexts,
  createTypedLocality,
  formatCoordinates,
  parsePosition,
  spreadPair,
} from '@/domain/places/typedLocality';
import { parseZone, searchZones, type ZoneFault } from '@/domain/places/zoneSearch';

export type CoordinateField = Axis | 'zone';
type Texts = Record<CoordinateField, string>;

interface CoordinateForm {
  texts: Texts;
  isEdited: boolean;
  zoneSuggestions: string[];
  /** Set by `submit` when the fields are valid but do not fit one another. An edit clears it. */
  warning: PositionWarning | undefined;
  getFault(field: CoordinateField): CoordinateFault | ZoneFault | undefined;
  setText(field: CoordinateField, text: string): void;
  setPosition(position: Position): void;
  /** Splits a pair that was typed out, which could not be done while it was unfinished. */
  splitTypedPair(): void;
  /** Calls `onSave`, or else shows the faults or a warning. */
  submit(options?: { ignoreWarning: boolean }): void;
}

function isKeystroke(previous: string, next: string): boolean {
  return (
    Math.abs(next.length - previous.length) === 1 &&
    (next.startsWith(previous) || previous.startsWith(next))
  );
}

export function useCoordinateForm(
  cities: Gazetteer,
  initial: Locality | undefined,
  onSave: (locality: Locality) => void,
): CoordinateForm {
  const { clock, device } = useServices();
  const [initialTexts] = useState<Texts>(() =>
    initial
      ? { ...formatCoordinates(initial), zone: initial.timezone }
      : { lat: '', lng: '', zone: '' },
  );
  const [texts, setTexts] = useState(initialTexts);
  const [isZoneTyped, setIsZoneTyped] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [warning, setWarning] = useState<PositionWarning>();

  /** Returns `texts` with `changes`. Until the user types a zone, the zone follows the position. */
  function applyCoordinates(changes: Partial<CoordinateTexts>): Texts {
    const next = { ...texts, ...changes };
    if (next.lat === texts.lat && next.lng === texts.lng) return texts;
    const position = parsePosition(next);
    if (isZoneTyped || !position) return next;
    return { ...next, zone: describePosition(cities, position, device.locale().zone).timezone };
  }

  function updateTexts(next: Texts): void {
    setTexts(next);
    if (next !== texts) setWarning(undefined);
  }

  const parsed = {
    lat: parseCoordinate(texts.lat, 'lat'),
    lng: parseCoordinate(texts.lng, 'lng'),
    zone: parseZone(cities, texts.zone),
  };

  return {
    texts,
    warning,
    isEdited: texts !== initialTexts,
    zoneSuggestions: parsed.zone === 'unknownZone' ? searchZones(cities, texts.zone) : [],
    getFault(field) {
      const result = parsed[field];
      return typeof result === 'string' && (isSubmitted || result === 'tooLong')
        ? result
        : undefined;
    },
    setText(field, text) {
      if (field === 'zone') {
        setIsZoneTyped(text !== '');
        updateTexts({ ...texts, zone: text });
        return;
      }
      const pastedPair = isKeystroke(texts[field], text) ? null : splitPair(text);
      updateTexts(applyCoordinates(pastedPair ?? { [field]: text }));
    },
    setPosition: (position) => updateTexts(applyCoordinates(formatCoordinates(position))),
    splitTypedPair: () => updateTexts(applyCoordinates(spreadPair(texts))),
    submit(options) {
      const submitted = applyCoordinates(spreadPair(texts));
      updateTexts(submitted);
      setIsSubmitted(true);
      const position = parsePosition(submitted);
      const parsedZone = parseZone(cities, submitted.zone);
      if (!position || typeof parsedZone === 'string') return;

      const { zone } = parsedZone;
      if (initial && submitted.lat === initialTexts.lat && submitted.lng === initialTexts.lng) {
        onSave({ ...initial, timezone: zone });
        return;
      }
      const now = clock.now();
      const nextWarning = options?.ignoreWarning
        ? undefined
        : checkPosition(cities, position, { zone, deviceZone: device.locale().zone, now });
      setWarning(nextWarning);
      if (!nextWarning) onSave(createTypedLocality(cities, position, zone, now));
    },
  };
}
