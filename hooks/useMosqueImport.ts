import { useMemo, useState } from 'react';
import { usePlace } from '@/contexts/PlaceContext';
import { useServices } from '@/contexts/ServicesContext';
import {
  type AnalysisResult,
  analyzeTimetable,
  type ImportOptions,
} from '@/domain/mosque/import/analyze';
import {
  buildPreview,
  type ColumnOverrides,
  type ImportPreview,
  type TimeSlot,
} from '@/domain/mosque/import/preview';
import {
  createRefusal,
  MAX_FILE_BYTES,
  type Refusal,
  type Sheet,
} from '@/domain/mosque/import/sheet';
import { readFile, readPastedText } from '@/services/mosque/readFile';
import { useToday } from './useToday';

type Answers = Pick<ImportOptions, 'startDate' | 'sheetName'>;

export interface MosqueImport {
  isReading: boolean;
  sheets: readonly Sheet[];
  result: AnalysisResult | null;
  /** Set once `result` is an Analysis. */
  preview: ImportPreview | null;
  importFile(): Promise<void>;
  importText(text: string): Promise<void>;
  setAnswer(answer: Answers): void;
  setColumn(slot: TimeSlot, columnIndex: number | null): void;
  reset(): void;
}

interface State {
  sheets: readonly Sheet[];
  answers: Answers;
  result: AnalysisResult | null;
  overrides: ColumnOverrides;
}

const INITIAL_STATE: State = { sheets: [], answers: {}, result: null, overrides: {} };

export function useMosqueImport(): MosqueImport {
  const { filePicker, logError } = useServices();
  const { place, timetable } = usePlace();
  const today = useToday();
  const [isReading, setIsReading] = useState(false);
  const [state, setState] = useState(INITIAL_STATE);
  const { result, overrides } = state;
  const preview = useMemo(
    () => (result?.status === 'analyzed' ? buildPreview(result, overrides, today) : null),
    [result, overrides, today],
  );

  function analyzeSheets(sheets: readonly Sheet[], answers: Answers): void {
    const options = { ...answers, site: place, asrSchool: timetable.asrSchool, today };
    setState({ sheets, answers, result: analyzeTimetable(sheets, options), overrides: {} });
  }

  /** `readSheets` resolves to null if the user cancels. */
  async function importSheets(readSheets: () => Promise<Sheet[] | Refusal | null>): Promise<void> {
    setIsReading(true);
    try {
      const sheets = await readSheets();
      if (Array.isArray(sheets)) analyzeSheets(sheets, {});
      else setState({ ...INITIAL_STATE, result: sheets });
    } catch (error) {
      logError('importTimetable', error);
      setState({ ...INITIAL_STATE, result: createRefusal('unreadable') });
    }
    setIsReading(false);
  }

  async function readPickedFile(): Promise<Sheet[] | Refusal | null> {
    const file = await filePicker.pickFile(MAX_FILE_BYTES);
    if (file === 'cancelled') return null;
    return file === 'tooLarge' ? createRefusal('tooLarge') : readFile(file);
  }

  return {
    isReading,
    sheets: state.sheets,
    result,
    preview,
    importFile: () => importSheets(readPickedFile),
    importText: (text) => importSheets(() => readPastedText(text)),
    setAnswer: (answer) => analyzeSheets(state.sheets, { ...state.answers, ...answer }),
    setColumn: ({ role, prayer }, columnIndex) =>
      setState({ ...state, overrides: { ...overrides, [`${role}.${prayer}`]: columnIndex } }),
    reset: () => setState(INITIAL_STATE),
  };
}
