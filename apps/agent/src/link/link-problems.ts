import type { Localized } from '@rigdeck/contract';

export const linkProblemWording = {
  unreachable: {
    en: 'The server does not answer. Check its address after --server, and this computer’s connection. The relay keeps trying, and keeps the last hour of readings.',
    'pt-BR':
      'O servidor não responde. Confira o endereço em --server e a conexão deste computador. O relay continua tentando e guarda a última hora de leituras.',
  },
  untrusted_certificate: {
    en: 'The server’s certificate is not trusted, so nothing was sent. Copy tls/ca.pem from the server’s data folder, and start the relay with --ca and that file.',
    'pt-BR':
      'O certificado do servidor não é confiável, por isso nada foi enviado. Copie tls/ca.pem da pasta de dados do servidor e inicie o relay com --ca e esse arquivo.',
  },
  certificate_name: {
    en: 'The server’s certificate is for another name, so nothing was sent. Give --server the address in the server’s RIGDECK_PUBLIC_URL.',
    'pt-BR':
      'O certificado do servidor é de outro nome, por isso nada foi enviado. Informe em --server o endereço que está em RIGDECK_PUBLIC_URL no servidor.',
  },
  certificate_dates: {
    en: 'The server’s certificate is not valid today, so nothing was sent. Set this computer’s date and time, or renew the certificate.',
    'pt-BR':
      'O certificado do servidor não é válido hoje, por isso nada foi enviado. Acerte a data e a hora deste computador ou renove o certificado.',
  },
  refused: {
    en: 'The server turned the relay away. Check that the address is a Rigdeck server, and that any proxy before it passes WebSockets. The relay keeps trying.',
    'pt-BR':
      'O servidor recusou o relay. Confira se o endereço é de um servidor Rigdeck e se o proxy, caso exista, repassa WebSockets. O relay continua tentando.',
  },
  copied: {
    en: 'Another relay is running from a copy of this data folder, and the server keeps to that one. Stop one of the two. To run both, give this one an empty --data-dir and claim it in the app.',
    'pt-BR':
      'Outro relay está em execução com uma cópia desta pasta de dados, e o servidor fica com ele. Pare um dos dois. Para usar ambos, dê a este um --data-dir vazio e vincule-o no app.',
  },
} satisfies Record<string, Localized>;

export type LinkProblem = keyof typeof linkProblemWording;

export function linkProblemOf({ code = '', message }: NodeJS.ErrnoException): LinkProblem {
  if (code === 'ERR_TLS_CERT_ALTNAME_INVALID') return 'certificate_name';
  if (code === 'CERT_HAS_EXPIRED' || code === 'CERT_NOT_YET_VALID') return 'certificate_dates';
  if (/CERT|SIGNATURE|INVALID_CA/.test(code)) return 'untrusted_certificate';
  return message.startsWith('Unexpected server response') ? 'refused' : 'unreachable';
}
