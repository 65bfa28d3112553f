import { compileMessage, type CompiledMessage } from '@lingui/message-utils/compileMessage';

/** The formatter that stands in for `#`. Lingui would take both a count's digits and its plural from one locale. */
export const COUNT = 'count';

function withCountFormatter(tokens: CompiledMessage, counted?: string): CompiledMessage {
  return tokens.map((token) => {
    if (typeof token === 'string') return token === '#' && counted ? [counted, COUNT] : token;
    const [name, type, choices] = token;
    if (!choices || typeof choices !== 'object') return token;
    const branches = Object.entries(choices).map(([choice, branch]) => [
      choice,
      Array.isArray(branch) ? withCountFormatter(branch, type === 'select' ? counted : name) : branch,
    ]);
    return [name, type, Object.fromEntries(branches)];
  });
}

const compiled = new Map<string, CompiledMessage>();

/** Each message is parsed once, when it is first shown. */
export function compile(message: string): CompiledMessage {
  const tokens = compiled.get(message) ?? withCountFormatter(compileMessage(message));
  compiled.set(message, tokens);
  return tokens;
}
