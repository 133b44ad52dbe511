export const hiringRefusals = {};
