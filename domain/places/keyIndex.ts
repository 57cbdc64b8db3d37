import { decodeInteger, encodeInteger } from './packing';

/**
 * Maps folded keys to city indexes. Keys that start with the same two letters share a shard, which
 * has a line of `rest of the key, space, packed city index` for each, most prominent city first.
 */
export type KeyIndex = Partial<Record<string, string>>;

const SHARD_KEY_LENGTH = 2;
const CITY_INDEX_WIDTH = 3;
const KEY_END = ' ';

const LATIN_ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const ARABIC_ALPHABET = [...'ابپتثجچحخدذرزژسشصضطظعغفقكگلمنهوي'];

/** Pads a one-letter key, so that KEY_END is always in the line and not in the shard key. */
function terminateKey(key: string): string {
  return key.padEnd(SHARD_KEY_LENGTH, '_') + KEY_END;
}

export function buildKeyIndex(entries: readonly [key: string, cityIndex: number][]): KeyIndex {
  const index: KeyIndex = {};
  for (const [key, cityIndex] of entries) {
    const line = terminateKey(key) + encodeInteger(cityIndex, CITY_INDEX_WIDTH);
    const shardKey = line.slice(0, SHARD_KEY_LENGTH);
    index[shardKey] = `${index[shardKey] ?? ''}\n${line.slice(SHARD_KEY_LENGTH)}`;
  }
  return index;
}

function getAlphabet(key: string): string[] {
  return ARABIC_ALPHABET.includes(key.charAt(0)) ? ARABIC_ALPHABET : LATIN_ALPHABET;
}

function readCityIndex(shard: string, lineOffset: number): number {
  return decodeInteger(shard, shard.indexOf(KEY_END, lineOffset) + 1, CITY_INDEX_WIDTH);
}

/** Returns the cities with a key that starts with `prefix`: at most `limit` from each shard. */
export function findByPrefix(index: KeyIndex, prefix: string, limit: number): number[] {
  if (prefix.length < SHARD_KEY_LENGTH) {
    return getAlphabet(prefix).flatMap((letter) => findByPrefix(index, prefix + letter, limit));
  }
  const shard = index[prefix.slice(0, SHARD_KEY_LENGTH)] ?? '';
  const lineStart = `\n${prefix.slice(SHARD_KEY_LENGTH)}`;
  const cityIndexes = new Set<number>();
  let offset = shard.indexOf(lineStart);
  while (offset >= 0 && cityIndexes.size < limit) {
    cityIndexes.add(readCityIndex(shard, offset));
    offset = shard.indexOf(lineStart, offset + 1);
  }
  return [...cityIndexes];
}

export function findByKey(index: KeyIndex, key: string): number[] {
  return findByPrefix(index, terminateKey(key), Infinity);
}

/** Lists `key` with one edit at `position`: a deletion, a swap, or one of `letters` put in. */
function listEdits(key: string, position: number, letters: readonly string[]): string[] {
  const head = key.slice(0, position);
  const tail = key.slice(position);
  return [
    head + tail.slice(1),
    head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
    ...letters.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
  ];
}

/** Returns the cities with a key that is one wrong, missing, extra or swapped letter from `key`. */
export function findByMistypedKey(index: KeyIndex, key: string): number[] {
  // An edit in the shard key leads to another shard, so each is looked up.
  const shardKeyEdits = [0, 1].flatMap((position) => listEdits(key, position, getAlphabet(key)));

  // Later edits stay in one shard, which one pattern scans. A folded key has no special characters.
  const rest = key.slice(SHARD_KEY_LENGTH);
  const patterns = Array.from({ length: rest.length + 1 }, (_, position) =>
    listEdits(rest, position, ['.']).join('|'),
  );
  const shard = index[key.slice(0, SHARD_KEY_LENGTH)] ?? '';
  const lines = shard.matchAll(new RegExp(`\n(?:${patterns.join('|')})${KEY_END}`, 'g'));

  return [
    ...[...lines].map((line) => readCityIndex(shard, line.index)),
    ...shardKeyEdits.flatMap((edit) => findByKey(index, edit)),
  ];
}
