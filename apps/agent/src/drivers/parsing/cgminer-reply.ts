import { parseLeniently } from './lenient-json';
import { dig, firstRow, isFields, textOf, type Fields } from './values';

/** `STATUS=S,Code=7|POOL=0,URL=…|` in the shape that the JSON form has. */
function parseTextForm(text: string): Fields {
  const lists = new Map<string, Fields[]>();
  for (const section of text.replace(/\p{Cc}/gu, '').split('|')) {
    const name = /^[A-Z]+(?=[=,])/.exec(section)?.[0];
    if (!name) continue;
    // A comma inside a value, as in Avalon's `[Work: In Work, Hash Board: 3]`, starts no key.
    const pairs = section.split(/,(?=\w[\w %:]{0,40}=)/).map((pair) => {
      const [key, ...value] = pair.split('=');
      return [key, value.join('=')];
    });
    const list = name === 'POOL' ? 'POOLS' : name;
    if (!lists.has(list)) lists.set(list, []);
    lists.get(list)?.push(Object.fromEntries(pairs));
  }
  return Object.fromEntries(lists);
}

export function parseCgminerReply(received: string): Fields | undefined {
  const [text = ''] = received.split('\0', 1);
  if (/^(STATUS=|SUMMARY,)/.test(text)) return parseTextForm(text);
  // A WhatsMiner's front end says this when the mining process behind it is down.
  if (text.startsWith('Socket connect failed')) return { STATUS: 'E' };
  const json = parseLeniently(text);
  return isFields(json) ? json : undefined;
}

/** Has `STATUS`, `Code` and `Msg`, wherever this firmware puts them. */
export function statusLineOf(reply: Fields): Fields {
  if (Array.isArray(reply.STATUS)) return firstRow(reply.STATUS);
  return isFields(reply.STATUS) ? reply.STATUS : reply;
}

/** The parts of a reply in which firmware gives its own name, as one text. */
export function selfDescriptionIn(reply: Fields): string {
  const header = Object.entries(firstRow(reply.VERSION ?? reply.STATS)).flat();
  return [statusLineOf(reply).Description, dig(reply, 'INFO', 'type'), ...header]
    .map(textOf)
    .join(' ');
}
