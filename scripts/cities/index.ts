// Writes assets/data/cities.json from GeoNames (CC BY 4.0) and country-coder's borders (ISC).
import { writeFileSync } from 'node:fs';
import { addDisplayNames } from './displayNames';
import { readGeoNames, readRegionNames } from './geonames';
import { packGazetteer } from './pack';
import { fillRegionCodes, selectPlaces } from './selection';

const OUTPUT_PATH = 'assets/data/cities.json';

const regionNames = readRegionNames();
const places = selectPlaces(fillRegionCodes(readGeoNames(), regionNames));
const json = JSON.stringify(packGazetteer(addDisplayNames(places), regionNames));
writeFileSync(OUTPUT_PATH, json);
console.log(`${OUTPUT_PATH}: ${places.length} cities, ${Buffer.byteLength(json)} bytes`);
