import * as v from 'valibot';
import type { Mosque } from '@/domain/mosque/mosque';
import type { Schema } from '../schemas';

export const mosqueSchema: Schema<Mosque> = v.object({ name: v.string() });
