import { foldText, groupInFours, type Locale } from '@rigdeck/contract';
import type { FleetRow } from '../fleet/rows';
import type { LinkState } from '../link/link';
import { linkProblemWording } from '../link/link-problems';
import { html, type Html } from './html';
import { machineCard, needsAttention } from './machine-card';
import { pageWording, troubleWording } from './wording';

const ROWS_A_PAGE = 30;

export interface PageFacts {
  linkState: LinkState;
  claimCode?: string;
  isFolderUnwritable?: boolean;
  minersFileProblem?: string;
  rows: FleetRow[];
}

const collator = new Intl.Collator('en', { numeric: true });

function inOrder(rows: FleetRow[], query: string): FleetRow[] {
  const wanted = foldText(query);
  return rows
    .filter(({ name, address, machine }) =>
      foldText([name, address, machine?.listed.serial].join('\n')).includes(wanted),
    )
    .sort(
      (a, b) =>
        Number(needsAttention(b)) - Number(needsAttention(a)) ||
        collator.compare(a.address ?? '', b.address ?? ''),
    );
}

function linkStatus(state: LinkState, locale: Locale): { pill: Html; note?: Html } {
  const words = pageWording[locale];
  if (state === 'connecting') return { pill: html`<span class="pill">${words.connecting}</span>` };
  if (state === 'connected') {
    return { pill: html`<span class="pill running">${words.connected}</span>` };
  }
  return {
    pill: html`<span class="pill faulty">${words.disconnected}</span>`,
    note: html`<p class="card">${linkProblemWording[state][locale]}</p>`,
  };
}

export function renderPage(facts: PageFacts, params: URLSearchParams, locale: Locale): string {
  const { claimCode, minersFileProblem, rows } = facts;
  const words = pageWording[locale];
  const query = (params.get('q') ?? '').trim();
  const matches = inOrder(rows, query);
  const pages = Math.max(1, Math.ceil(matches.length / ROWS_A_PAGE));
  const page = Math.min(Math.max(Math.trunc(Number(params.get('page'))) || 1, 1), pages);
  const shown = matches.slice((page - 1) * ROWS_A_PAGE, page * ROWS_A_PAGE);
  const { pill, note } = linkStatus(facts.linkState, locale);
  const count = (holds: (row: FleetRow) => unknown): string =>
    rows.filter(holds).length.toLocaleString(locale);
  const counts = words.counts(
    count((row) => row.figures),
    count(needsAttention),
  );
  const linkTo = (number: number, label: string): Html => {
    const target = new URLSearchParams({ q: query, page: String(number) });
    return html`<a class="button" href="/?${target.toString()}">${label}</a>`;
  };

  const claim = claimCode
    ? html`<h2>${words.claimCode}</h2>
        <p class="code">${groupInFours(claimCode)}</p>
        <p>${words.claimHelp}</p>`
    : html`<h2>${words.claimed}</h2>
        <p>${words.claimedHelp}</p>`;
  const fileProblem =
    minersFileProblem &&
    html`<section class="card">
      <h2>${words.minersFile}</h2>
      <p>${minersFileProblem}</p>
    </section>`;
  const folderProblem =
    facts.isFolderUnwritable &&
    html`<p class="card">${troubleWording.agent_folder_unwritable[locale]}</p>`;
  const search = html`<form role="search">
    <label class="muted" for="q">${words.searchLabel}</label>
    <input id="q" name="q" type="search" value="${query}" />
    <button>${words.search}</button>
  </form>`;
  const list =
    shown.length > 0
      ? html`<ul>
          ${shown.map((row) => machineCard(row, claimCode, locale))}
        </ul>`
      : html`<p class="card">${query ? words.noMatch : words.noneYet}</p>`;
  const pager = html`<nav>
    ${page > 1 && linkTo(page - 1, words.previous)}
    <span class="muted">${words.pageOf(page, pages)}</span>
    ${page < pages && linkTo(page + 1, words.next)}
  </nav>`;

  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${words.title}</title>
        <link rel="stylesheet" href="/style.css" />
      </head>
      <body>
        <main>
          <header>
            <h1>${words.title}</h1>
            ${pill}
          </header>
          ${note} ${folderProblem}
          <section class="card figure">${claim}</section>
          ${fileProblem}
          <div class="heading">
            <div>
              <h2>${words.machines}</h2>
              <p class="muted">${counts}</p>
            </div>
            ${linkTo(page, words.refresh)}
          </div>
          ${(pages > 1 || query !== '') && search} ${list} ${pages > 1 && pager}
        </main>
      </body>
    </html>`.text;
}
