import * as v from 'valibot';
import type { Instant } from '@/domain/time/instant';
import type { RecordDefinitions } from '../recordDefinition';
import { createListSchema, instantSchema } from '../schemas';

export interface LoggedError {
  at: Instant;
  operation: string;
  message: string;
}

export interface ErrorLogRecords {
  /** Oldest first. */
  errorLog: LoggedError[];
}

export const ERROR_LOG_DEFINITIONS: RecordDefinitions<ErrorLogRecords> = {
  errorLog: {
    migrations: [],
    schema: createListSchema(
      v.object({ at: instantSchema, operation: v.string(), message: v.string() }),
    ),
    getDefault: () => [],
  },
};
