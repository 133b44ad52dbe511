const resolveForWorklets = require('react-native-worklets/jest/resolver');

/**
 * Gives the app Firestore's WebChannel transport, which a phone also uses. The Node build uses gRPC,
 * whose frames the emulator corrupts under concurrent writes (firebase/firebase-tools#8654); the SDK
 * then stalls every listener for up to a minute.
 */
module.exports = function resolveModule(request, options) {
  const conditions = request === '@firebase/firestore' ? ['browser', 'require'] : options.conditions;
  return resolveForWorklets(request, { ...options, conditions });
};
