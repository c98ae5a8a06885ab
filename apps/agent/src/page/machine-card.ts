import { writeClaimLabel, type Limitation, type Locale } from '@rigdeck/contract';
import { encode } from 'uqr';
import type { FleetRow } from '../fleet/rows';
import { html, type Html } from './html';
import { pageWording, troubleWording } from './wording';

type RowState = 'running' | 'hibernating' | 'faulty' | 'offline' | 'unreadable' | 'looking';

const MENDABLE: Limitation[] = [
  'wrong_password',
  'write_api_off',
  'web_server_down',
  'api_port_down',
];

function stateOf({ figures, problem }: FleetRow): RowState {
  if (figures) return figures.errorCodes.length > 0 ? 'faulty' : figures.mode;
  if (!problem) return 'looking';
  return problem === 'unreachable' || problem === 'no_address' ? 'offline' : 'unreadable';
}

export function needsAttention(row: FleetRow): boolean {
  const limitation = row.machine?.listed.limitation;
  const canBeMended = !!limitation && MENDABLE.includes(limitation);
  return canBeMended || row.problem !== undefined || stateOf(row) === 'faulty';
}

function qrCode(text: string, label: string): Html {
  const { data, size } = encode(text, { border: 2 });
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return html`<svg viewBox="0 0 ${size} ${size}" role="img" aria-label="${label}">
    <path d="${path}" />
  </svg>`;
}

export function machineCard(row: FleetRow, claimCode: string | undefined, locale: Locale): Html {
  const words = pageWording[locale];
  const { machine, name, address, figures } = row;
  const { serial, model, limitation } = machine?.listed ?? {};
  const state = stateOf(row);
  const trouble = row.problem ?? limitation;
  const title = name ?? model ?? address;
  const binding = machine && (machine.bound ? words.bound : words.notBound);
  const details = [model, address, binding].filter((text) => text && text !== title);
  const rate = figures?.hashrateThs?.toLocaleString(locale, { maximumSignificantDigits: 3 });
  const faults = figures?.errorCodes.join(', ');
  return html`<li class="card">
    <div class="facts">
      <h3>${title}</h3>
      <span class="pill ${state}">${words[state]}</span>
      ${figures && html`<p class="rate">${rate ? `${rate} TH/s` : '–'}</p>`}
    </div>
    ${serial && qrCode(writeClaimLabel({ serial, claimCode }), words.qrFor(serial))}
    <div class="ids">
      ${serial && html`<p class="serial">${serial}</p>`}
      <p class="muted">${details.join(' · ')}</p>
    </div>
    ${faults && html`<p class="note faulty">${words.faults}: ${faults}</p>`}
    ${trouble && html`<p class="note">${troubleWording[trouble][locale]}</p>`}
  </li>`;
}
