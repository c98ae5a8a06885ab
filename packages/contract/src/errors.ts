import { z } from 'zod';
import { challengeSchema, challengeStateSchema } from './auth';
import { limits } from './limits';
import type { Localized } from './locale';
import { scheduleConflictSchema } from './schedules';

const refusal = (status: number, en: string, pt: string): { status: number } & Localized => ({
  status,
  en,
  'pt-BR': pt,
});

/** 401 is only for a bad token or a failed sign-in, because the app signs out on it. */
export const errorCatalog = {
  bad_request: refusal(400, 'Some of the input is not valid.', 'Alguns dados não são válidos.'),
  malformed_body: refusal(400, 'The body is not valid JSON.', 'O corpo não é um JSON válido.'),
  weak_password: refusal(400, 'Choose another password.', 'Escolha outra senha.'),
  invalid_token: refusal(
    401,
    'Your session has ended. Sign in again.',
    'Sua sessão terminou. Entre novamente.',
  ),
  invalid_credentials: refusal(401, 'Wrong email or password.', 'E-mail ou senha incorretos.'),
  wrong_code: refusal(
    403,
    'That code is wrong or no longer valid.',
    'Esse código está errado ou não vale mais.',
  ),
  wrong_password: refusal(403, 'Wrong password.', 'Senha incorreta.'),
  step_up_required: refusal(
    403,
    'Enter your password to continue.',
    'Digite sua senha para continuar.',
  ),
  verification_required: refusal(
    403,
    'This is a new location. Enter the code that we emailed you.',
    'Este é um local novo. Digite o código que enviamos por e-mail.',
  ),
  password_reset_required: refusal(
    403,
    'Sign-in is closed until the password is reset.',
    'O acesso está bloqueado até que a senha seja redefinida.',
  ),
  authenticator_required: refusal(
    403,
    'Also enter a code from your authenticator app, or a recovery code.',
    'Digite também um código do seu app autenticador ou um código de recuperação.',
  ),
  recovery_code_required: refusal(
    403,
    'Too many wrong authenticator codes. Enter a recovery code instead.',
    'Códigos errados demais do autenticador. Digite um código de recuperação.',
  ),
  token_blocked: refusal(
    403,
    'This script token is refused in this location until its owner approves it in the app.',
    'Este token de script é recusado neste local até que o dono o aprove no app.',
  ),
  token_not_allowed: refusal(
    403,
    'This script token may not do that.',
    'Este token de script não tem permissão para isso.',
  ),
  registration_closed: refusal(
    403,
    'This server takes no new accounts. Ask the person who runs it.',
    'Este servidor não aceita novas contas. Fale com quem o administra.',
  ),
  foreign_origin: refusal(
    403,
    "This request did not come from the server's public address.",
    'Esta solicitação não veio do endereço público do servidor.',
  ),
  not_found: refusal(404, 'Not found.', 'Não encontrado.'),
  claim_code_unknown: refusal(
    404,
    'No relay shows that code. Check that it is running and connected.',
    'Nenhum relay mostra esse código. Confira se ele está ligado e conectado.',
  ),
  challenge_ended: refusal(
    409,
    'This verification has ended, and nothing was changed. Start again.',
    'Esta verificação terminou e nada foi alterado. Comece de novo.',
  ),
  authenticator_exists: refusal(
    409,
    'This account already has an authenticator app. Remove it first.',
    'Esta conta já tem um app autenticador. Remova-o primeiro.',
  ),
  too_many_tokens: refusal(
    409,
    `An account holds at most ${limits.apiTokensPerAccount} script tokens.`,
    `Uma conta tem no máximo ${limits.apiTokensPerAccount} tokens de script.`,
  ),
  already_bound: refusal(
    409,
    'This machine is already bound to another account.',
    'Esta máquina já está vinculada a outra conta.',
  ),
  nothing_to_move: refusal(
    409,
    'That relay lists none of your machines yet.',
    'Esse relay ainda não lista nenhuma das suas máquinas.',
  ),
  id_taken: refusal(
    409,
    'That id was already used for something else.',
    'Esse id já foi usado para outra coisa.',
  ),
  command_pending: refusal(
    409,
    'A mode change is still under way on this machine.',
    'Uma mudança de modo ainda está em andamento nesta máquina.',
  ),
  held: refusal(
    409,
    'This machine is being kept asleep. Its owner must end the hold to run it.',
    'Esta máquina está sendo mantida em hibernação. O dono precisa liberá-la para que minere.',
  ),
  not_restorable: refusal(
    409,
    'Only a batch that hibernated machines can be restored, and none that version 0.1.0 made.',
    'Só é possível restaurar um lote que hibernou máquinas, e nenhum feito pela versão 0.1.0.',
  ),
  already_started: refusal(
    409,
    'The command has started and can no longer be cancelled.',
    'O comando já começou e não pode mais ser cancelado.',
  ),
  unsupported: refusal(409, 'This machine cannot do that.', 'Esta máquina não faz isso.'),
  machine_hibernating: refusal(
    409,
    'That would wake the machine. Run it first.',
    'Isso despertaria a máquina. Coloque-a para minerar primeiro.',
  ),
  worker_too_long: refusal(
    409,
    `With the machine’s serial filled in, the worker has over ${limits.worker.max} characters. Shorten it.`,
    `Com o número de série da máquina, o worker passa de ${limits.worker.max} caracteres. Encurte-o.`,
  ),
  worker_has_braces: refusal(
    409,
    'The worker has braces that would not be filled in. Edit the profile.',
    'O worker tem chaves que não seriam preenchidas. Edite o perfil.',
  ),
  too_many_pools: refusal(
    409,
    'This machine has fewer pool slots than the profile has pools.',
    'Esta máquina aceita menos pools do que o perfil tem.',
  ),
  schedule_conflict: refusal(
    409,
    'This rule conflicts with another one on the machine.',
    'Esta regra conflita com outra da máquina.',
  ),
  rule_changed: refusal(
    409,
    'This rule was changed or deleted elsewhere. Look at the rules again.',
    'Esta regra foi alterada ou excluída em outro lugar. Confira as regras de novo.',
  ),
  too_many_machines: refusal(
    409,
    `An account holds at most ${limits.machinesPerAccount} machines.`,
    `Uma conta tem no máximo ${limits.machinesPerAccount} máquinas.`,
  ),
  too_many_profiles: refusal(
    409,
    `An account holds at most ${limits.poolProfilesPerAccount} pool profiles.`,
    `Uma conta tem no máximo ${limits.poolProfilesPerAccount} perfis de pool.`,
  ),
  too_many_destinations: refusal(
    409,
    `An account holds at most ${limits.destinationsPerAccount} destinations.`,
    `Uma conta tem no máximo ${limits.destinationsPerAccount} destinos.`,
  ),
  too_many_schedules: refusal(
    409,
    `A machine has at most ${limits.schedulesPerMachine} rules.`,
    `Uma máquina tem no máximo ${limits.schedulesPerMachine} regras.`,
  ),
  body_too_large: refusal(413, 'A request is at most 1 MiB.', 'Uma requisição tem até 1 MiB.'),
  rate_limited: refusal(429, 'Too many attempts.', 'Tentativas demais.'),
  account_locked: refusal(
    429,
    'Too many wrong codes. New sign-ins are locked for now.',
    'Códigos errados demais. Novos acessos estão bloqueados por enquanto.',
  ),
  internal: refusal(500, 'Something went wrong on the server.', 'Algo deu errado no servidor.'),
  unavailable: refusal(503, 'Unavailable, try later', 'Indisponível, tente mais tarde'),
};
export type ErrorCode = keyof typeof errorCatalog;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(errorCatalog) as [ErrorCode, ...ErrorCode[]]),
    /** In the language of Accept-Language. */
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    /** With 429, and with the wrong code that brings a lock. Also in the Retry-After header. */
    retryAfterS: z.int().optional(),
    /** With `verification_required`. */
    challenge: challengeSchema.optional(),
    /** With `wrong_code` and `challenge_ended`, when typing the code again cannot help. */
    challengeState: challengeStateSchema.optional(),
    /** With those two, when new sign-ins are closed until the password is reset. */
    resetRequired: z.boolean().optional(),
    /** With `invalid_token` from a refresh that carried the last access token as its bearer. */
    accountDeleted: z.boolean().optional(),
    /** With `schedule_conflict`. */
    conflict: scheduleConflictSchema.optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
