import type {
  DoubtfulCell,
  ImportPreview,
  ImportWarning,
  TimeSlot,
} from '@/domain/mosque/import/preview';
import {
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTES,
  MEGABYTE,
  type RefusalReason,
} from '@/domain/mosque/import/sheet';
import type { TimeColumn } from '@/domain/mosque/import/timeGrid';
import type { Locality } from '@/domain/places/place';
import type { Localization } from '@/locales/localization';

export function formatColumn({ t, isolateName }: Localization, column: TimeColumn): string {
  const position = t('mosque.import.column', { number: column.index + 1 });
  return column.header ? `${position} · ${isolateName(column.header)}` : position;
}

export function formatSlot({ t }: Localization, slot: TimeSlot): string {
  const prayer = t(`prayers.${slot.prayer}`);
  return slot.role === 'start' ? prayer : t('mosque.import.congregation', { prayer });
}

export function formatRefusal(
  localization: Localization,
  reason: RefusalReason,
  place: Locality,
): string {
  return localization.t(`mosque.refusal.${reason}`, {
    place: localization.place(place),
    megabytes: MAX_FILE_BYTES / MEGABYTE,
    unpacked: MAX_UNPACKED_BYTES / MEGABYTE,
    rows: localization.number(MAX_ROW_COUNT),
  });
}

export function formatWarning(
  localization: Localization,
  warning: ImportWarning,
  { coverage }: ImportPreview,
  place: Locality,
): string {
  const { t } = localization;
  switch (warning.kind) {
    case 'ended':
      return t('mosque.warning.ended', { date: localization.date(coverage.lastDate) });
    case 'nearbyPlace':
      return t('mosque.warning.nearbyPlace', { place: localization.place(place) });
    case 'datesFromSun':
      return t('mosque.warning.datesFromSun', { date: localization.date(coverage.firstDate) });
    case 'otherSheets':
      return t('mosque.warning.otherSheets', {
        sheet: localization.isolateName(warning.sheetName),
      });
    case 'clockShift':
    case 'missingDays':
      return t(`mosque.warning.${warning.kind}`, {
        days: t('units.days', { count: warning.dayCount }),
      });
    case 'missingPrayer':
      return t('mosque.warning.missingPrayer', { prayer: t(`prayers.${warning.prayer}`) });
    case 'twoColumns':
      return t('mosque.warning.twoColumns', {
        time: formatSlot(localization, warning),
        column: formatColumn(localization, warning.column),
        alternative: formatColumn(localization, warning.alternative),
      });
  }
}

export function formatDoubtfulCell(
  localization: Localization,
  { date, slot, rowNumber, text, fault }: DoubtfulCell,
): { title: string; subtitle: string } {
  const { t, list, shortDate, isolateName } = localization;
  const row = t('mosque.import.row', { number: rowNumber });
  return {
    title: list([
      date && shortDate(date),
      slot && formatSlot(localization, slot),
      text && isolateName(text),
    ]),
    subtitle: `${row} · ${t(`mosque.fault.${fault}`)}`,
  };
}
