import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Every alert is local. Mods run last to first, so list this before expo-notifications. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default withoutPush;
