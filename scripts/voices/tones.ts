import { render } from './ffmpeg';

const NOTES_HZ = [659.25, 783.99, 1046.5];
const NOTE_SECONDS = 0.35;
const PEAL_SECONDS = 3;

function writePeals(count: number, output: string[]): void {
  const bells = NOTES_HZ.map((hz, index) => {
    const age = `(mod(t,${PEAL_SECONDS})-${index * NOTE_SECONDS})`;
    return `0.5*clip(200*${age},0,1)*exp(-2.5*${age})*sin(2*PI*${hz}*${age})`;
  });
  render(
    ['-f', 'lavfi', '-i', `aevalsrc='${bells.join('+')}':d=${count * PEAL_SECONDS}`],
    [],
    output,
  );
}

/** A changed chime needs a new number in its name, here and in SUHOOR_CHIME, to get a new channel. */
export function writeTones(): void {
  writePeals(8, ['-c:a', 'pcm_s16le', '-ar', '11025', 'assets/sounds/suhoor_chime_1.wav']);
  writePeals(2, ['-b:a', '32k', 'assets/sounds/fallback_tone.mp3']);
}
