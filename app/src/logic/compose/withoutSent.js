/** What stays in a field once `sent` has gone: whatever was typed meanwhile starts the next message. */
export function withoutSent(text, sent) {
  const words = sent.trimEnd();
  return text.startsWith(words) ? text.slice(words.length).trimStart() : text;
}
