const WORDS_PER_MINUTE = 200;
const HEADING_PREFIX = /^#+\s+/;
const BULLET_PREFIX = /^[-*•]\s+/;

export interface ModuleBlock {
  type: 'heading' | 'bullet' | 'paragraph';
  text: string;
}

function parseLine(line: string): ModuleBlock {
  if (HEADING_PREFIX.test(line)) return { type: 'heading', text: line.replace(HEADING_PREFIX, '') };
  if (BULLET_PREFIX.test(line)) return { type: 'bullet', text: line.replace(BULLET_PREFIX, '') };
  return { type: 'paragraph', text: line };
}

/** Returns one block per non-empty line. A marker needs a space after it, so `-18°C` stays a paragraph. */
export function parseModuleBody(body: string): ModuleBlock[] {
  return body
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map(parseLine);
}

/** Returns the first paragraph, or an empty string if `body` has none. */
export function getModuleSummary(body: string): string {
  return parseModuleBody(body).find(({ type }) => type === 'paragraph')?.text ?? '';
}

/** Returns `3 min read`. */
export function formatReadingTime(body: string): string {
  return `${Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE)} min read`;
}
