const { createExpoConfig } = require('../config/expo');

/** The support number is in the range that Ofcom reserves for fiction. */
module.exports = createExpoConfig({
  assetDirectory: '../../assets',
  extra: {
    supportPhone: '020 7946 0123',
    legalUrls: { privacyPolicy: 'https://hotpass.example/privacy', terms: 'https://hotpass.example/terms' },
    hasGoogleMapsKey: false,
  },
});
