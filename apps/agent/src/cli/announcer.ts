import { say } from '@rigdeck/cli-kit';
import { groupInFours, writeClaimLabel, type ListedMachine } from '@rigdeck/contract';
import { renderUnicodeCompact } from 'uqr';
import type { Link } from '../link/link';
import { linkProblemWording } from '../link/link-problems';

const MACHINES_SHOWN = 20;

function claimNotice(claimCode: string, machines: ListedMachine[]): string {
  // Scripts read this line, so it is the same in every language.
  const lines = [`Claim code: ${groupInFours(claimCode)}`];
  const [first] = machines;
  if (!first) {
    const none = say(
      'No miner found yet. The local page says why.',
      'Nenhuma máquina encontrada ainda. A página local mostra o motivo.',
    );
    return [...lines, none].join('\n');
  }
  for (const { serial, model, name, address } of machines.slice(0, MACHINES_SHOWN)) {
    lines.push(`  ${[serial, model, name, address].filter(Boolean).join('  ')}`);
  }
  if (machines.length > MACHINES_SHOWN) {
    lines.push(say('  The others are on the local page.', '  As demais estão na página local.'));
  }
  lines.push(
    say(
      'In the app, tap Add machine. Scan this, or type a serial and the claim code.',
      'No app, toque em Adicionar máquina. Leia este QR code ou digite um número de série e o código de vínculo (claim code).',
    ),
    renderUnicodeCompact(writeClaimLabel({ serial: first.serial, claimCode }), { border: 2 }),
  );
  return lines.join('\n');
}

function stateNotice({ state, claimCode }: Pick<Link, 'state' | 'claimCode'>): string | undefined {
  if (state === 'connecting') return undefined;
  if (state !== 'connected') {
    return say(linkProblemWording[state].en, linkProblemWording[state]['pt-BR']);
  }
  return claimCode
    ? say('Connected to the server.', 'Conectado ao servidor.')
    : say(
        'Connected to the server. This relay belongs to an account.',
        'Conectado ao servidor. Este relay pertence a uma conta.',
      );
}

/** Tells the terminal what has changed since the last call, and nothing twice in a row. */
export function announcer(): (link: Link, machines: ListedMachine[]) => void {
  let earlier: (string | undefined)[] = [];
  return (link, machines) => {
    const notices = [stateNotice(link), link.claimCode && claimNotice(link.claimCode, machines)];
    for (const notice of notices) if (notice && !earlier.includes(notice)) console.log(notice);
    earlier = notices;
  };
}
