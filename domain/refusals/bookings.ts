export const bookingRefusals = {};
