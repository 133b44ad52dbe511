/** Formats an E.164 UK number as it is dialled: `07700 900123`, or `020 7946 0123` for a `02` area. */
export function formatPhoneNumber(phone: string): string {
  const nationalNumber = phone.replace(/^\+44/, '0');
  return nationalNumber.startsWith('02')
    ? nationalNumber.replace(/^(\d{3})(\d{4})/, '$1 $2 ')
    : nationalNumber.replace(/^(\d{5})/, '$1 ');
}
