import { authApi, localeOf, type Locale, type Localized } from '@rigdeck/contract';
import type { FastifyInstance } from 'fastify';
import { NOT_ME_PATH } from '../mail/warn-owner';

const SCRIPT_PATH = `${NOT_ME_PATH}.js`;

const texts = {
  en: {
    title: 'Was that not you?',
    lead: 'Nothing has changed yet. If you press the button:',
    effects: [
      'Every device is signed out, yours too.',
      'Your password stops working until you reset it.',
      'Your machines, schedules and alert mail carry on.',
    ],
    button: 'Not me',
    leave: 'If it was you, just close this page.',
    failed: 'The server could not be reached, or could not do it. Press the button again.',
    doneTitle: 'Everyone is signed out',
    done: 'Reset your password from the sign-in screen of the app. Then check your pools and schedules.',
    spentTitle: 'This link no longer works',
    spent:
      'It was used already, is over 7 days old, or was not copied whole. Resetting your password in the app also signs every device out.',
    open: 'Open Rigdeck',
    noScript: 'This page needs JavaScript.',
  },
  'pt-BR': {
    title: 'Não foi você?',
    lead: 'Nada mudou ainda. Se você tocar no botão:',
    effects: [
      'Todos os aparelhos são desconectados, inclusive o seu.',
      'Sua senha deixa de valer até você redefini-la.',
      'Suas máquinas, agendamentos e e-mails de alerta continuam funcionando.',
    ],
    button: 'Não fui eu',
    leave: 'Se foi você, basta fechar esta página.',
    failed: 'O servidor não respondeu ou não conseguiu concluir. Toque no botão de novo.',
    doneTitle: 'Todos foram desconectados',
    done: 'Redefina sua senha na tela de entrada do app. Depois confira suas pools e agendamentos.',
    spentTitle: 'Este link não vale mais',
    spent:
      'Ele já foi usado, tem mais de 7 dias ou não foi copiado por inteiro. Redefinir a senha no app também desconecta todos os aparelhos.',
    open: 'Abrir o Rigdeck',
    noScript: 'Esta página precisa de JavaScript.',
  },
} satisfies Localized<object>;

const style = `
body { margin: 0; min-height: 100vh; display: grid; place-items: center; color: #1c1c1e;
  background: linear-gradient(#fdfbf5, #f5efe0); font: 1rem/1.5 Inter, system-ui, sans-serif; }
main { margin: 20px; padding: 24px; max-width: 24rem; border-radius: 24px; background: #fff;
  box-shadow: 0 12px 40px rgb(120 90 20 / 12%); }
header { display: inline-block; padding: 4px 12px; border-radius: 12px; background: #fff6d6;
  font-size: .875rem; font-weight: 700; }
h1 { margin: 16px 0 8px; font-size: 1.625rem; line-height: 1.2; font-weight: 800; outline: none; }
p { margin: 0 0 16px; color: #66656a; }
ul { margin: 0 0 24px; padding: 0; list-style: none; }
li { padding: 12px 0; border-top: 1px solid #efe8d6; }
button, a { display: block; box-sizing: border-box; width: 100%; padding: 14px; border: 0;
  border-radius: 16px; background: #ffd500; color: inherit; font: inherit; font-weight: 700;
  text-align: center; text-decoration: none; cursor: pointer; }
button:active, button:disabled, a:active { opacity: .78; transform: scale(.98); }
#failed { color: #b3261e; }
.aside { margin: 16px 0 0; font-size: .875rem; text-align: center; }`;

const script = `
const button = document.querySelector('button');
const failed = document.getElementById('failed');
function show(id) {
  for (const section of document.querySelectorAll('section')) section.hidden = section.id !== id;
  document.querySelector('#' + id + ' h1').focus();
}
addEventListener('hashchange', () => location.reload());
button.addEventListener('click', async () => {
  button.disabled = failed.hidden = true;
  const reply = await fetch('${authApi.notMeByLink.path}', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token: location.hash.slice(1) }),
  }).catch(() => undefined);
  if (reply?.ok) show('done');
  else if (reply?.status === 400 || reply?.status === 404) show('spent');
  else button.disabled = failed.hidden = false;
});`;

/** It holds no user's text and no secret, so it is the same for everyone with this language. */
function page(locale: Locale): string {
  const text = texts[locale];
  const outcome = (id: string, title: string, body: string): string =>
    `<section id="${id}" hidden><h1 tabindex="-1">${title}</h1><p>${body}</p>
    <a href="/app/">${text.open}</a></section>`;
  return `<!doctype html>
<html lang="${locale}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="only light">
<link rel="icon" href="data:,">
<title>${text.button} · Rigdeck</title>
<style>${style}</style>
<main>
  <header>Rigdeck</header>
  <section>
    <h1>${text.title}</h1>
    <p>${text.lead}</p>
    <ul>${text.effects.map((effect) => `<li>${effect}</li>`).join('')}</ul>
    <p id="failed" role="alert" hidden>${text.failed}</p>
    <noscript><p>${text.noScript}</p></noscript>
    <button type="button">${text.button}</button>
    <p class="aside">${text.leave}</p>
  </section>
  ${outcome('done', text.doneTitle, text.done)}
  ${outcome('spent', text.spentTitle, text.spent)}
</main>
<script src="${SCRIPT_PATH}"></script>
</html>`;
}

/** The page behind a mailed link. Mail scanners open links, so only its button acts. */
export function serveNotMePage(app: FastifyInstance): void {
  app.get(NOT_ME_PATH, ({ headers }, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(page(localeOf(headers['accept-language']))),
  );
  // The content security policy allows no inline script.
  app.get(SCRIPT_PATH, (_, reply) => reply.type('text/javascript; charset=utf-8').send(script));
}
