const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders are local, so the iOS app gives up the push entitlement. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
