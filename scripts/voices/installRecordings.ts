import { writeFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { MINUTE } from '@/domain/time/instant';
import type { Voice } from '@/services/audio/voices';
import { messageOf } from '../command';
import { inScratchFolder } from '../scratch';
import { replaceVoices, type VoiceSource } from './catalogue';
import type { Recording } from './recordings';

/** Wikimedia refuses a client that does not say what it is. */
const USER_AGENT =
  'MizwalaVoices/1.0 (one-time download of athan recordings for a prayer-times app)';

async function download(url: string, folder: string): Promise<string> {
  try {
    const response = await fetch(url, {
      headers: { 'User-Agent': USER_AGENT },
      signal: AbortSignal.timeout(5 * MINUTE),
    });
    if (!response.ok) throw new Error(`the server answered ${response.status}`);
    const path = join(folder, basename(url));
    writeFileSync(path, Buffer.from(await response.arrayBuffer()));
    return path;
  } catch (error) {
    throw new Error(`Cannot download ${url}: ${messageOf(error)}`);
  }
}

/** `from` is a folder that already holds the files, under the names that end their addresses. */
export function installRecordings(
  recordings: Recording[],
  target: string,
  from?: string,
): Promise<Voice[]> {
  return inScratchFolder(async (downloads) => {
    const obtain = async (url: string): Promise<string> =>
      from === undefined ? download(url, downloads) : resolve(from, basename(url));
    const sources: VoiceSource[] = [];
    for (const { id, credit, url, fajrUrl, endsAt } of recordings) {
      const take = { path: await obtain(url), endsAt };
      sources.push({
        id,
        credit,
        take,
        fajrTake: fajrUrl ? { path: await obtain(fajrUrl) } : undefined,
      });
    }
    return replaceVoices(sources, target);
  });
}
