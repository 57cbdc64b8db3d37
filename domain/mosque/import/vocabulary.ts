import { memoize } from '../../memoize';
import { fold } from '../../text/fold';

/**
 * Month names in the app's languages and others that timetables are often in. The sun finds the
 * month where a name is not listed.
 */
const MONTH_NAMES = [
  'jan january janv janvier januar januari janar enero gennaio ocak oca يناير جانفي جنوری ژانویه كانونالثاني',
  'feb february févr fév février februar februari shkurt febrero febbraio şubat şub فبراير فيفري فروری فوریه شباط',
  'mar march mars märz maart mrt maret mac marzo mart مارس مارچ آذار',
  'apr april avr avril prill abril aprile nisan nis أبريل أفريل اپریل آوریل نيسان',
  'may mai mei maj mayo maggio mayıs مايو ماي مئی أيار',
  'jun june juin juni qershor junio giugno haziran haz يونيو جوان جون ژوئن حزيران',
  'jul july juil juillet juli julai korrik julio luglio temmuz tem يوليو يوليوز جويلية جولائی ژوئیه تموز',
  'aug august août augusti augustus agustus agu ogos gusht agosto ağustos أغسطس غشت أوت اگست آب',
  'sep sept september septembre septembar shtator septiembre settembre eylül eyl سبتمبر شتنبر ستمبر سپتامبر أيلول',
  'oct okt october octobre oktober oktobar tetor octubre ottobre ekim eki أكتوبر اکتبر تشرينالأول',
  'nov november novembre novembar nëntor noviembre kasım kas نوفمبر نونبر نومبر نوامبر تشرينالثاني',
  'dec december décembre dez dezember desember disember decembar dhjetor diciembre dicembre aralık ara ديسمبر دجنبر دسمبر دسامبر كانونالأول',
];

const MONTH_BY_NAME = new Map(
  MONTH_NAMES.flatMap((names, index) => names.split(' ').map((name) => [fold(name), index + 1])),
);

/** A run of letters. Four Levantine month names are two words each. */
const WORD = /(?:كانون |تشرين )?[A-Za-z\u00C0-\u024F\u0620-\u06D3]{2,}/g;

/** Returns a function that lists the months (1 to 12) named in a text, in order. */
export function createMonthFinder(): (text: string) => number[] {
  const getMonth = memoize((word: string) => MONTH_BY_NAME.get(fold(word)));
  return (text) => (text.match(WORD) ?? []).map(getMonth).filter((month) => month !== undefined);
}

export function mentionsRamadan(text: string): boolean {
  return /rama?[dz]h?[ao]+n|رمضان/.test(fold(text));
}

/**
 * What a header says of its column, where the sun cannot tell two columns apart. A `precursor` is
 * a time shortly before a prayer: Imsak, the zenith or sunset.
 */
export type HeaderHint = 'friday' | 'congregation' | 'precursor';

export function getHeaderHint(header: string): HeaderHint | null {
  const key = fold(header);
  if (/jum+[ua]|joumou|friday|cuma|جمعه/.test(key) && !/[dz]h?[uo]h/.test(key)) return 'friday';
  if (/begin|start|a[dz]h?an|athan|iftar/.test(key)) return null;
  if (/[ie][qk]a+m|jam+a|congreg|kamet|cemaat|اقام|جماع/.test(key)) return 'congregation';
  if (/imsa+k|se?hri|s[ua]h[ou]+r|zawa+l|istiwa|sunset|امساك|سحر|زوال|غروب/.test(key)) {
    return 'precursor';
  }
  return null;
}
