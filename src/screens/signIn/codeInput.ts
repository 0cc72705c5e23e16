export const CODE_LENGTH = 6;

function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/**
 * Returns the code after the input's text changed from `previousCode` to `text`.
 * A complete code that is pasted after earlier digits replaces them.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const appendedDigits = text.startsWith(previousCode)
    ? extractDigits(text.slice(previousCode.length))
    : '';
  return appendedDigits.length === CODE_LENGTH
    ? appendedDigits
    : extractDigits(text);
}
