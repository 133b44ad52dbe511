const { createExpoConfig } = require('./config/expo');

function requireVariable(name, environment = process.env) {
  const value = environment[name];
  if (!value) throw new Error(`Environment variable ${name} is not set. See .env.example.`);
  return value;
}

module.exports = () =>
  createExpoConfig({
    assetDirectory: './assets',
    googleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
    extra: {
      firebase: {
        apiKey: requireVariable('FIREBASE_API_KEY'),
        appId: requireVariable('FIREBASE_APP_ID'),
        projectId: requireVariable('FIREBASE_PROJECT_ID'),
      },
      supportPhone: requireVariable('SUPPORT_PHONE'),
      hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY),
    },
  });
