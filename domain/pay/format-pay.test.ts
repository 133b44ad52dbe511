import { listChargeRows } from './format-pay';

const WAGES = { grossPence: 12_800, holidayPayPence: 1545 };

test('a fee has a row with its percentage, before VAT', () => {
  const charges = { ...WAGES, feePence: 2152, vatPence: 3299, totalPence: 19_796 };

  expect(listChargeRows(charges, [{ grossPence: 12_800, feeBasisPoints: 1500 }])).toEqual([
    { label: 'Wages', value: '£128.00' },
    { label: 'Holiday pay (12.07%)', value: '£15.45' },
    { label: 'Agency fee (15%)', value: '£21.52' },
    { label: 'Total before VAT', value: '£164.97' },
    { label: 'VAT (20%)', value: '£32.99' },
  ]);
});

test('a fee of 0 has no row', () => {
  const charges = { ...WAGES, feePence: 0, vatPence: 2869, totalPence: 17_214 };

  expect(listChargeRows(charges).map(({ label }) => label)).toEqual([
    'Wages',
    'Holiday pay (12.07%)',
    'Total before VAT',
    'VAT (20%)',
  ]);
});
