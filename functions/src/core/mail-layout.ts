import { fills, light } from '../../../domain/colors.json';

const HTML_ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Every value that a user wrote passes through this before it enters an email's HTML. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => HTML_ESCAPES[character] ?? character);
}

/** Wraps `bodyHtml` in the branded email frame. `heading` is plain text. */
export function renderMailHtml(heading: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en-GB">
<body style="margin:0;padding:24px 12px;background:${light.background};color:${light.textPrimary};font:15px/22px Helvetica,Arial,sans-serif">
<div style="max-width:560px;margin:0 auto;background:${light.surface};border:1px solid ${light.border};border-radius:20px;overflow:hidden">
<div style="padding:20px 24px;background:${fills.brandFill};color:${fills.onFill};font-size:22px;font-weight:800">Hotpass</div>
<div style="padding:24px">
<h1 style="margin:0 0 12px;font-size:22px;line-height:28px">${escapeHtml(heading)}</h1>
${bodyHtml}
</div>
</div>
</body>
</html>`;
}
