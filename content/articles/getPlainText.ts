/** Returns the text of generated article `html`, with one line for each block. */
export function getPlainText(html: string): string {
  return html
    .replace(/<\/?(strong|em)>/g, '')
    .replace(/(<[^>]+>)+/g, '\n')
    .replace(/&lt;/g, '<')
    .replace(/&gt;/g, '>')
    .replace(/&quot;/g, '"')
    .replace(/&#39;/g, "'")
    .replace(/&amp;/g, '&')
    .trim();
}
