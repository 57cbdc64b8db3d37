import { createOdehTest, passesMabimsTest, type VisibilityTest } from './crescent';

export interface SightingRule {
  /** Latitude and longitude by site name. A sighting at any site starts the month. */
  sites: Record<string, [number, number]>;
  isVisible: VisibilityTest;
}

/** By ISO 3166-1 alpha-2 code: the countries where a rule predicts better than Umm al-Qura. */
export const SIGHTING_RULES: Record<string, SightingRule> = {
  BD: { sites: { Dhaka: [23.81, 90.41], Thakurgaon: [26, 88.5] }, isVisible: createOdehTest(5.65) },
  BN: { sites: { 'Bandar Seri Begawan': [4.9, 114.94] }, isVisible: passesMabimsTest },
  ID: { sites: { Sabang: [5.89, 95.32], Palabuhanratu: [-7, 106.5] }, isVisible: passesMabimsTest },
  IN: {
    sites: { Delhi: [28.61, 77.21], Mumbai: [19.08, 72.88], Chennai: [13.08, 80.27] },
    isVisible: createOdehTest(5.65),
  },
  IR: { sites: { Tehran: [35.69, 51.39], Bushehr: [28.92, 50.84] }, isVisible: createOdehTest(1) },
  MA: { sites: { Rabat: [34.02, -6.84], Dakhla: [23.68, -15.96] }, isVisible: createOdehTest(3) },
  MY: { sites: { Langkawi: [6.35, 99.8], Pontian: [1.3, 103.5] }, isVisible: passesMabimsTest },
  NP: { sites: { Kathmandu: [27.72, 85.32] }, isVisible: createOdehTest(5.65) },
  OM: { sites: { Muscat: [23.59, 58.41], Salalah: [17.02, 54.09] }, isVisible: createOdehTest(0) },
  PK: {
    sites: { Karachi: [24.86, 67.01], Peshawar: [34.01, 71.58], Gwadar: [25.12, 62.33] },
    isVisible: createOdehTest(4),
  },
  SG: { sites: { Singapore: [1.35, 103.82] }, isVisible: passesMabimsTest },
  ZA: {
    sites: { 'Cape Town': [-33.92, 18.42], Johannesburg: [-26.2, 28.05] },
    isVisible: createOdehTest(4),
  },
};
