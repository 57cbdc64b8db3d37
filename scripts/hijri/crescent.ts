import {
  AngleBetween,
  AngleFromSun,
  type AstroTime,
  Body,
  DEG2RAD,
  Equator,
  Horizon,
  KM_PER_AU,
  type Observer,
  RAD2DEG,
  SearchRiseSet,
} from 'astronomy-engine';

/** Tests the new crescent as seen by `observer` on the evening of `sunset`. */
export type VisibilityTest = (observer: Observer, sunset: AstroTime) => boolean;

const MOON_RADIUS_KM = 1737.4;

/** Returns the topocentric altitude in degrees, without refraction. */
function getAltitude(body: Body, observer: Observer, time: AstroTime): number {
  const { ra, dec } = Equator(body, time, observer, true, true);
  return Horizon(time, observer, ra, dec).altitude;
}

/** Returns the topocentric width in arcminutes. */
function getCrescentWidth(observer: Observer, time: AstroTime): number {
  const moon = Equator(Body.Moon, time, observer, true, true);
  const sun = Equator(Body.Sun, time, observer, true, true);
  const semidiameter = Math.asin(MOON_RADIUS_KM / (moon.dist * KM_PER_AU)) * RAD2DEG * 60;
  return semidiameter * (1 - Math.cos(AngleBetween(moon.vec, sun.vec) * DEG2RAD));
}

/**
 * M. Odeh, "New Criterion for Lunar Crescent Visibility", Experimental Astronomy 18 (2004). V is
 * taken at sunset plus 4/9 of the moon's lag; from 5.65 the crescent is visible to the naked eye.
 */
export function createOdehTest(minVisibility: number): VisibilityTest {
  return (observer, sunset) => {
    const moonset = SearchRiseSet(Body.Moon, observer, -1, sunset, 0.25);
    if (!moonset) return false;
    const time = sunset.AddDays(((moonset.ut - sunset.ut) * 4) / 9);
    const arcOfVision =
      getAltitude(Body.Moon, observer, time) - getAltitude(Body.Sun, observer, time);
    const width = getCrescentWidth(observer, time);
    const minArcOfVision = 7.1651 - 6.3226 * width + 0.7319 * width ** 2 - 0.1018 * width ** 3;
    return arcOfVision - minArcOfVision >= minVisibility;
  };
}

/** The 2021 criterion of Brunei, Indonesia, Malaysia and Singapore, with geocentric elongation. */
export const passesMabimsTest: VisibilityTest = (observer, sunset) =>
  getAltitude(Body.Moon, observer, sunset) >= 3 && AngleFromSun(Body.Moon, sunset) >= 6.4;
