import type { VoiceSource } from './catalogue';

export interface Recording {
  id: VoiceSource['id'];
  credit: NonNullable<VoiceSource['credit']>;
  url: string;
  fajrUrl?: string;
  endsAt?: number;
}

const DOHA = 'adhan.recordings.from.doha.qatar';

function onCommons(
  file: string,
  author: string,
  licence: string,
): Pick<Recording, 'url' | 'credit'> {
  return {
    url: `https://commons.wikimedia.org/wiki/Special:Redirect/file/${file}`,
    credit: { author, licence, page: `https://commons.wikimedia.org/wiki/File:${file}` },
  };
}

export const RECORDINGS: Recording[] = [
  {
    id: 'doha',
    url: `https://archive.org/download/${DOHA}/Adhan_Doha_Qatar_02_Dhuhr_Adhan.mp3`,
    fajrUrl: `https://archive.org/download/${DOHA}/Adhan_Doha_Qatar_01_Fajr_Adhan.mp3`,
    credit: {
      author: 'Adhan Recordings from Doha, Qatar',
      licence: 'Public Domain Mark 1.0',
      page: `https://archive.org/details/${DOHA}`,
    },
  },
  { id: 'studio', endsAt: 152, ...onCommons('Beautiful_adhan.ogg', 'Adam-synagda', 'CC0 1.0') },
  {
    id: 'madinah',
    ...onCommons('33937_ejaz215_call-to-prayer-from-the-prophet-s-mo.ogg', 'ejaz215', 'CC BY 3.0'),
  },
];
