import { compile } from '@bike/messages/compile';
import { englishMessages } from '../../../../../test/support/messages.ts';

/** The pseudo-language: English with every word 40% longer. */
export const lengthen = (text) =>
  text.replace(/\p{L}{3,}/gu, (word) => word + word.toLowerCase().slice(0, Math.round(word.length * 0.4)));

function lengthenTokens(tokens) {
  return tokens.map((token) => {
    if (typeof token === 'string') return lengthen(token);
    const [name, type, choices] = token;
    if (!choices) return token;
    const branches = Object.entries(choices).map(([key, branch]) => [
      key,
      Array.isArray(branch) ? lengthenTokens(branch) : branch,
    ]);
    return [name, type, Object.fromEntries(branches)];
  });
}

let messages;

/** Serves the pseudo-language in place of German, so that the app holds nothing for it. */
export async function speakLongWords(context) {
  messages ??= await englishMessages();
  const catalogue = Object.fromEntries(
    [...messages].map(([id, text]) => [id, lengthenTokens(compile(text))]),
  );
  await context.route('**/web/de-*.js', async (route) => {
    const response = await route.fetch();
    const module = `__d(function(g,r,i,a,m){m.exports={__esModule:true,default:${JSON.stringify(catalogue)}}}`;
    await route.fulfill({
      response,
      body: (await response.text()).replace(/^.*\}(?=,\d+,\[\]\);)/, () => module),
    });
  });
}

/** The texts in view that an ellipsis, a clipping box or the window cuts, that leave their own box or button, or that break inside a word. */
export function cutTexts(page) {
  return page.evaluate(() => {
    const cut = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { data, parentElement } = texts.currentNode;
      if (
        !/\p{L}{3}/u.test(data) ||
        !parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true })
      )
        continue;
      const range = document.createRange();
      // Word by word, since the space at the end of a line may hang over its box.
      const words = [...data.matchAll(/\S+/g)].map(({ index, 0: word }) => {
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        // Short words only, since an address may have to break.
        if (
          /^\p{sc=Latin}{1,16}$/u.test(word) &&
          new Set([...range.getClientRects()].map(({ top }) => top)).size > 1
        )
          cut.push(word);
        return range.getBoundingClientRect();
      });
      for (let box = parentElement; box; box = box.parentElement) {
        const style = getComputedStyle(box);
        if (/auto|scroll/.test(style.overflowX)) break;
        const isLimit = box === parentElement || box.role === 'button' || style.overflowX !== 'visible';
        if (!isLimit || style.display === 'inline') continue;
        const { left, right, bottom } = box.getBoundingClientRect();
        const isClamped = box === parentElement && style.overflowY !== 'visible';
        const slackPx = style.textOverflow === 'ellipsis' ? 0.05 : 1.5;
        const isOutside = (word) =>
          word.left < left - slackPx ||
          word.right > right + slackPx ||
          (isClamped && word.bottom > bottom + word.height / 4);
        if (words.some(isOutside)) {
          cut.push(data);
          break;
        }
      }
    }
    return cut;
  });
}
