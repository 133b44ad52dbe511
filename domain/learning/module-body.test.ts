import { formatReadingTime, getModuleSummary, parseModuleBody } from './module-body';

test('parses headings, bullets and paragraphs, and drops empty lines', () => {
  expect(parseModuleBody('## Fridges\r\n\r\n  - Below 5°C\n• Covered\nCheck daily.')).toEqual([
    { type: 'heading', text: 'Fridges' },
    { type: 'bullet', text: 'Below 5°C' },
    { type: 'bullet', text: 'Covered' },
    { type: 'paragraph', text: 'Check daily.' },
  ]);
});

test.each(['-18°C is cold enough', '#1 rule: wash your hands'])('keeps "%s" as a paragraph', (line) => {
  expect(parseModuleBody(line)).toEqual([{ type: 'paragraph', text: line }]);
});

test('summarises a module with its first paragraph', () => {
  expect(getModuleSummary('# Fridges\nKeep them cold.\nCheck daily.')).toBe('Keep them cold.');
});

test('rounds the reading time up', () => {
  expect(formatReadingTime(Array(201).fill('salt').join(' '))).toBe('2 min read');
});
