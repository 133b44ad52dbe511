const { existsSync } = require('node:fs');
const path = require('node:path');

const { createExpoConfig } = require('./config/expo');

// The EAS CLI evaluates this file without loading .env. A variable that is already set keeps its value.
const ENV_FILE_PATH = path.join(__dirname, '.env');
if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);

const getVariable = (name, environment = process.env) => environment[name] || undefined;

function requireVariable(name, pattern = /./) {
  const value = getVariable(name);
  if (value === undefined) throw new Error(`Environment variable ${name} is not set. See .env.example.`);
  if (!pattern.test(value))
    throw new Error(`Environment variable ${name} is "${value}"; expected ${pattern}.`);
  return value;
}

module.exports = () => {
  const googleMapsApiKey = getVariable('GOOGLE_MAPS_ANDROID_API_KEY');
  const easProjectId = getVariable('EAS_PROJECT_ID');
  const config = createExpoConfig({
    assetDirectory: './assets',
    buildNumber: getVariable('BUILD_NUMBER') && requireVariable('BUILD_NUMBER', /^[1-9]\d*$/),
    googleMapsApiKey,
    googleServicesFile: getVariable('GOOGLE_SERVICES_FILE'),
    extra: {
      firebase: {
        apiKey: requireVariable('FIREBASE_API_KEY'),
        appId: requireVariable('FIREBASE_APP_ID'),
        projectId: requireVariable('FIREBASE_PROJECT_ID'),
      },
      supportPhone: requireVariable('SUPPORT_PHONE'),
      legalUrls: {
        privacyPolicy: requireVariable('PRIVACY_POLICY_URL', /^https:\/\/\S+$/),
        terms: requireVariable('TERMS_URL', /^https:\/\/\S+$/),
      },
      hasGoogleMapsKey: googleMapsApiKey !== undefined,
      ...(easProjectId && { eas: { projectId: easProjectId } }),
    },
  });
  return { ...config, experiments: { typedRoutes: true } };
};
