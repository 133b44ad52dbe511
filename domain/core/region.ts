export const FUNCTIONS_REGION = 'europe-west2';
