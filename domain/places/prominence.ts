/** Countries and territories where about half of the people or more are Muslim. */
export const MUSLIM_MAJORITY: ReadonlySet<string> = new Set(
  `AE AF AL AZ BA BD BF BH BN CC DJ DZ EG EH ER GM GN GW ID IQ IR JO KG KM KW KZ LB LY
  MA ML MR MV MY NE NG OM PK PS QA SA SD SL SN SO SY TD TJ TM TN TR UZ XK YE YT`.split(/\s+/),
);

const MUSLIM_MAJORITY_WEIGHT = 3;

/** Returns a city's weight in search: its population, scaled up where more users live. */
export function getProminence(population: number, country: string): number {
  return MUSLIM_MAJORITY.has(country) ? population * MUSLIM_MAJORITY_WEIGHT : population;
}
