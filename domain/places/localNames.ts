import type { Locality } from './place';

export type LocalNames = Locality['localNames'];

/** Persian has its own yeh and kaf, and no teh marbuta. */
export function toPersianLetters(name: string): string {
  return name
    .replace(/[يىے]/g, 'ی')
    .replace(/ك/g, 'ک')
    .replace(/[ةہھ]/g, 'ه')
    .replace(/[أإ]/g, 'ا')
    .replace(/ٹ/g, 'ت')
    .replace(/ڈ/g, 'د')
    .replace(/ڑ/g, 'ر')
    .replace(/ں/g, 'ن');
}

export function toUrduLetters(persianName: string): string {
  return persianName.replace(/ه/g, 'ہ');
}

/** Returns `ar|fa|ur|fr|tr|id`, without the names that `unpackLocalNames` can derive. */
export function packLocalNames({ ar = '', fa = '', ur, fr, tr, id }: LocalNames): string {
  const persian = fa === toPersianLetters(ar) ? '' : fa;
  const urdu = ur === toUrduLetters(fa) ? '' : ur;
  return [ar, persian, urdu, fr, tr, id].join('|').replace(/\|+$/, '');
}

export function unpackLocalNames(packed: string): LocalNames {
  const [ar = '', persian, urdu, fr, tr, id] = packed.split('|');
  const fa = persian || toPersianLetters(ar);
  const names = { ar, fa, ur: urdu || toUrduLetters(fa), fr, tr, id };
  return Object.fromEntries(Object.entries(names).filter(([, name]) => name));
}
